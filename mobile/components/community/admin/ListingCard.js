import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import ListingLine from '../ListingLine';
import RemoveListingButton from './RemoveListingButton';

export default function ListingCard({ item: space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}>
        <ListingLine space={space} />
      </Touchable>
      {!space.isListed && (
        <StatusPill icon="eye-off-outline" text={t('community.listings.hidden')} />
      )}
      <Stack row wrap gap={0}>
        <Text color="secondary" style={styles.owner}>
          {space.owner.displayName}
        </Text>
        <RemoveListingButton marketplaceId={space.marketplaceId} space={space} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ owner: { flexGrow: 1, maxWidth: '100%' } });
