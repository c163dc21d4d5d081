import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Shows a picker's value as an input would. It is pressed, or has an unseen control as its child. */
export default function ValuePill({ label, text, icon, onPress, children }) {
  const [hasFocus, setHasFocus] = useState(false);
  const content = (
    <>
      {icon && <Icon name={icon} size={18} />}
      <Text aria-hidden variant="row" style={styles.text}>
        {text}
      </Text>
      {!icon && <Icon name="chevron-down" color="secondary" />}
    </>
  );
  if (onPress) {
    return (
      <Touchable label={`${label}: ${text}`} onPress={onPress} style={styles.pill}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      style={[styles.pill, hasFocus && styles.focused]}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
    >
      {content}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.brand },
  text: { flexGrow: 1, flexShrink: 1 },
});
