import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../ui/Badge';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import MarketplaceSummary from '../marketplaces/MarketplaceSummary';
import { useInvite } from '../marketplaces/useInvite';
import { SECTIONS } from './sections';

export default function AdminCard({ marketplace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invite = useInvite(marketplace);
  const open = (name, params) =>
    navigation.navigate(name, { marketplaceId: marketplace.id, ...params });

  return (
    <Card>
      <Touchable onPress={() => open('MarketplaceDetail')}>
        <MarketplaceSummary marketplace={marketplace} />
      </Touchable>
      <View>
        {Object.entries(SECTIONS).map(([section, { icon, waiting }]) => (
          <Row
            key={section}
            icon={icon}
            label={t(`community.admin.sections.${section}.title`)}
            onPress={() => open('AdminList', { section })}
          >
            <Badge count={marketplace[waiting]} />
          </Row>
        ))}
        <Row
          icon="account-plus-outline"
          label={t('community.marketplace.invite')}
          onPress={invite}
        />
        <Row
          last
          icon="cog-outline"
          label={t('community.admin.settings')}
          onPress={() => open('MarketplaceForm')}
        />
      </View>
    </Card>
  );
}
