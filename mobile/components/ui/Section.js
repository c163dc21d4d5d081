import Stack from './Stack';
import Text from './Text';

export default function Section({ title, children }) {
  return (
    <Stack gap="sm">
      <Text variant="section" heading>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
