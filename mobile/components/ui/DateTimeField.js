import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import DateInput from '../../platform/DateInput';
import TimeInput from '../../platform/TimeInput';
import { spacing } from '../../theme';
import Field from './Field';

/** A reading of Oslo's clocks, `{date, minute}`. `min` and `max` are dates. */
export default function DateTimeField({ label, value, min, max, reason, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={label} reason={reason}>
      <View style={styles.inputs}>
        <View style={styles.date}>
          <DateInput
            label={t('common.dateOf', { label })}
            value={value.date}
            min={min}
            max={max}
            onChange={(date) => onChange({ ...value, date })}
          />
        </View>
        <View style={styles.time}>
          <TimeInput
            label={t('common.timeOf', { label })}
            value={value.minute}
            onChange={(minute) => onChange({ ...value, minute })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, minWidth: 160, maxWidth: '100%' },
  time: { flexGrow: 1, minWidth: 104 },
});
