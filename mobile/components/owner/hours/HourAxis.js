import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const MARKS = ['00', '06', '12', '18', '24'];

export default function HourAxis({ style }) {
  return (
    <Stack aria-hidden row spread style={style}>
      {MARKS.map((mark) => (
        <Text key={mark} variant="small" maxFontSizeMultiplier={1.4}>
          {mark}
        </Text>
      ))}
    </Stack>
  );
}
