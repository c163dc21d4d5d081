import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import SpacePhoto from '../ui/SpacePhoto';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A space's picture and title, over a `caption` that is its address unless given. */
export default function SpaceHeading({ space, caption = space.address }) {
  return (
    <Stack row>
      <SpacePhoto thumb path={space.photo ?? space.photos?.[0]} style={styles.photo} />
      <Stack grow gap={2}>
        <Text variant="rowStrong">{space.title}</Text>
        <Text variant="caption">{caption}</Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 60, height: 60, borderRadius: radii.small } });
