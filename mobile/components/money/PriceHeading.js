import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A card's title with an amount, which goes under it when large text leaves no room beside it. */
export default function PriceHeading({ title, ore, color = ore ? 'brand' : 'success' }) {
  const format = useFormat();
  return (
    <Stack row wrap gap={0} style={styles.line}>
      <Text variant="rowStrong" style={styles.title}>
        {title}
      </Text>
      <Text variant="figure" color={color} style={styles.amount}>
        {format.price(ore)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '60%' },
  amount: { marginLeft: 'auto' },
});
