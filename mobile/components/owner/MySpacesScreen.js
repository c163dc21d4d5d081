import { useTranslation } from 'react-i18next';
import { useRemembered } from '../../hooks/useRemembered';
import { itemsOf } from '../../store/api';
import { useBookingsInfiniteQuery } from '../../store/bookingsApi';
import { useMySpacesInfiniteQuery } from '../../store/mySpacesApi';
import { useRefetchOnReturn } from '../messaging/useRefetchOnReturn';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import ListScreen from '../ui/ListScreen';
import OsloTimeNote from '../ui/OsloTimeNote';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import OwnSpaceCard from './OwnSpaceCard';
import PendingBookings from './PendingBookings';
import Shortcuts from './Shortcuts';
import { draftKey } from './form/draft';

export default function MySpacesScreen({ navigation }) {
  const { t } = useTranslation();
  const spaces = useMySpacesInfiniteQuery();
  const pending = useBookingsInfiniteQuery({ role: 'owner', status: 'pending' });
  useRefetchOnReturn(spaces);
  const [draft] = useRemembered(draftKey());
  const hasSpaces = itemsOf(spaces.data)?.length > 0;
  const handleAdd = () => navigation.navigate('SpaceForm');

  const top = (
    <>
      <Stack row wrap spread>
        <Text variant="title" heading>
          {t('common.tabs.MySpaces')}
        </Text>
        {hasSpaces && (
          <Button compact icon="plus" title={t('owner.addAnother')} onPress={handleAdd} />
        )}
      </Stack>
      <PendingBookings query={pending} />
      {hasSpaces && <Shortcuts />}
      {draft && (
        <Card rows>
          <Row
            last
            icon="file-edit-outline"
            label={t('owner.continueDraft')}
            detail={draft.values.title || draft.values.address}
            onPress={handleAdd}
          />
        </Card>
      )}
      {hasSpaces && <OsloTimeNote />}
    </>
  );

  return (
    <ListScreen
      query={spaces}
      top={top}
      onRefresh={pending.refetch}
      renderItem={(space) => <OwnSpaceCard space={space} />}
      empty={
        <EmptyState
          icon="garage-variant"
          title={t('owner.emptyTitle')}
          message={t('owner.emptyMessage')}
        >
          <Button icon="plus" title={t('owner.add')} onPress={handleAdd} />
        </EmptyState>
      }
    />
  );
}
