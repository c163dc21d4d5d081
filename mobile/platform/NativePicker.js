import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import ValuePill from '../components/ui/ValuePill';
import { colors, sizes } from '../theme';

/** The system's date or time picker: inline on iOS, and a dialog behind a pill on Android. */
export default function NativePicker({ label, text, icon, onPick, ...options }) {
  const { i18n } = useTranslation();
  const picker = { ...options, onValueChange: (event, date) => onPick(date) };

  if (Platform.OS === 'android') {
    const handlePress = () =>
      DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: 1 });
    return <ValuePill label={label} text={text} icon={icon} onPress={handlePress} />;
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.brand}
      locale={i18n.language === 'nb' ? 'nb-NO' : 'en-GB'}
      style={styles.inline}
    />
  );
}

const styles = StyleSheet.create({ inline: { minHeight: sizes.input, alignSelf: 'flex-start' } });
