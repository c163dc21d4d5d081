import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePersonName } from '../../../hooks/usePersonName';
import { spacing } from '../../../theme';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import SpaceMap from '../map/SpaceMap';

export default function LocationCard({ space, onMarketplacePress }) {
  const { t } = useTranslation();
  const nameOf = usePersonName();
  return (
    <Card rows>
      <SpaceMap space={space} style={styles.map} />
      <Row
        icon="home-group"
        label={space.marketplaceName}
        detail={t('explore.space.marketplace')}
        onPress={onMarketplacePress}
      />
      <Row
        icon="account-outline"
        label={nameOf(space.owner)}
        detail={t('explore.space.owner')}
        last
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { marginTop: spacing.field, marginBottom: spacing.xs } });
