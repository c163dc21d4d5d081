import { withTodayBlocked } from '@naboplass/domain/schedule';
import { osloDate } from '@naboplass/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { now } from '../../utils/serverClock';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import ClashModal from './ClashModal';
import SpaceMenu from './SpaceMenu';
import { useQuickEdit } from './useQuickEdit';

const QUICK_EDITS = {
  pause: () => ({ active: false }),
  resume: () => ({ active: true }),
  needToday: ({ blockedDates }) => ({ blockedDates: withTodayBlocked(blockedDates, now()) }),
  openToday: ({ blockedDates }) => ({
    blockedDates: blockedDates.filter((date) => date > osloDate(now())),
  }),
};

function likeliestEdit({ active, isBlockedToday }) {
  if (!active) return 'resume';
  return isBlockedToday ? 'openToday' : 'needToday';
}

export default function SpaceActions({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { run, busy, question } = useQuickEdit(space.id);
  const isLocked = space.hiddenReason === 'removed_by_admin';
  const main = likeliestEdit(space);

  function handleEdit(name) {
    setIsOpen(false);
    run(QUICK_EDITS[name], t(`owner.card.done.${name}`));
  }

  return (
    <>
      {/* Above its button, since below it would open behind the tab bar. */}
      {(isOpen || isLocked) && (
        <SpaceMenu space={space} isLocked={isLocked} onPause={() => handleEdit('pause')} />
      )}
      {!isLocked && (
        <Stack row gap="sm">
          <Button
            compact
            grow
            writes
            variant="secondary"
            title={t(`owner.card.${main}`)}
            busy={busy}
            onPress={() => handleEdit(main)}
          />
          <IconButton
            variant="grey"
            icon="pencil-outline"
            label={t('owner.card.edit', { title: space.title })}
            onPress={() => navigation.navigate('SpaceForm', { spaceId: space.id })}
          />
          <IconButton
            variant="grey"
            icon={isOpen ? 'chevron-down' : 'dots-horizontal'}
            label={t('owner.card.more', { title: space.title })}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        </Stack>
      )}
      {question && <ClashModal {...question} />}
    </>
  );
}
