import { isAdmin, isMember } from '@naboplass/domain/membership';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveMarketplaceMutation } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import ConfirmModal from '../../ui/ConfirmModal';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import { useInvite } from './useInvite';

/** Where the user stands in a marketplace, and what they can do about it. */
export default function MembershipPanel({ marketplace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [leave] = useLeaveMarketplaceMutation();
  const invite = useInvite(marketplace);
  const withdraw = useAction(() => leave(marketplace.id).unwrap());
  const { name, membership, memberCount, visibility } = marketplace;
  const isAlone = memberCount === 1;

  async function handleLeave() {
    await leave(marketplace.id).unwrap();
    if (isAlone) navigation.popTo('Marketplaces');
  }

  if (!membership) return <Notice text={t(`community.membership.outside.${visibility}`)} />;
  if (membership.status === 'pending') {
    return (
      <Notice tone="waiting" icon="clock-outline" text={t('community.membership.waiting')}>
        <Button
          title={t('community.membership.withdraw')}
          variant="secondary"
          compact
          writes
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      </Notice>
    );
  }
  if (!isMember(membership)) {
    const time = format.dateTime(membership.reapplyAt);
    return (
      <Notice
        tone="waiting"
        text={t(`community.membership.turnedAway.${membership.status}`, { time })}
      />
    );
  }
  return (
    <Card rows>
      <Row icon="account-plus-outline" label={t('community.marketplace.invite')} onPress={invite} />
      {isAdmin(membership) && (
        <Row
          icon="shield-account-outline"
          label={t('community.admin.entry')}
          onPress={() => navigation.navigate('AdminOverview', undefined, { pop: true })}
        />
      )}
      <Row
        destructive
        last
        icon="exit-to-app"
        label={t('community.membership.leave')}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <ConfirmModal
          destructive
          title={t('community.membership.leaveTitle', { name })}
          message={t(
            isAlone ? 'community.membership.leaveAlone' : 'community.membership.leaveMessage',
          )}
          confirmTitle={t('community.membership.leaveConfirm')}
          onConfirm={handleLeave}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Card>
  );
}
