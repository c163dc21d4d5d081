import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ValuePill from './ValuePill';

/** The system's picker over `options`: `[{value, label}]`. Wrap it in a Field for a visible label. */
export default function Select({ label, icon, value, options, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? '';
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
      style={isWheel ? undefined : styles.unseen}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <ValuePill text={text} icon={icon}>
        {picker}
      </ValuePill>
    );
  }
  return (
    <View>
      <ValuePill label={label} text={text} icon={icon} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && picker}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, left: 0, right: 0, height: '100%', opacity: 0 },
});
