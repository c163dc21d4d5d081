import { StyleSheet } from 'react-native';
import { MaxScaleContext } from '../ui/Pinned';
import Stack from '../ui/Stack';

const MAX_SCALE = 1.4;

/** Short fields side by side. Their text grows only as far as half a phone's width allows. */
export default function FieldRow({ gap, children }) {
  return (
    <MaxScaleContext value={MAX_SCALE}>
      <Stack row gap={gap} style={styles.row}>
        {children}
      </Stack>
    </MaxScaleContext>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
