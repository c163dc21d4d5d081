import { toMs } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { useJoinMarketplaceMutation } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import JoinModal from './JoinModal';

/** Joins at once where that is known to need no approval, and otherwise asks for a note. */
export default function JoinButton({ marketplace, ...look }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isAsking, setIsAsking] = useState(false);
  const [join] = useJoinMarketplaceMutation();
  const joinNow = useAction(() => join({ id: marketplace.id }).unwrap());
  const isInstant = marketplace.requiresApproval === false;
  const reapplyAt = marketplace.membership?.reapplyAt;

  return (
    <>
      <Button
        {...look}
        title={t(isInstant ? 'community.membership.join' : 'community.membership.request')}
        writes
        busy={joinNow.busy}
        disabled={reapplyAt && toMs(reapplyAt) > now}
        onPress={isInstant ? joinNow.run : () => setIsAsking(true)}
      />
      {isAsking && <JoinModal marketplace={marketplace} onClose={() => setIsAsking(false)} />}
    </>
  );
}
