import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../theme';

/** Decoration: the control around it carries the label. `color` is a theme key or a colour. */
export default function Icon({ name, size = 22, color = 'brand', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
