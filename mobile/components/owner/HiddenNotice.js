import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Why drivers cannot find a space, with the way to put it right where there is one. */
export default function HiddenNotice({ space: { hiddenReason, marketplaceId, marketplaceName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hiddenReason) return null;
  const remedy = {
    payouts_lapsed: { title: t('owner.setUpPayouts'), to: ['Payouts'] },
    not_member: {
      title: t('owner.card.openMarketplace'),
      to: ['MarketplaceDetail', { marketplaceId }],
    },
  }[hiddenReason];
  return (
    <Notice
      tone={hiddenReason === 'paused' ? 'neutral' : 'waiting'}
      text={t(`owner.hidden.${hiddenReason}`, { marketplaceName })}
    >
      {remedy && (
        <Button
          compact
          variant="secondary"
          title={remedy.title}
          onPress={() => navigation.navigate(...remedy.to)}
        />
      )}
    </Notice>
  );
}
