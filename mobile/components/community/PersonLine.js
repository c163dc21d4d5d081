import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function PersonLine({ person, detail }) {
  const name = usePersonName()(person);
  return (
    <Stack row>
      <Avatar name={name} />
      <Stack grow gap={0}>
        <Text variant="rowStrong">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </Stack>
    </Stack>
  );
}
