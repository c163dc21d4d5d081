import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useBlocksInfiniteQuery, useUnblockUserMutation } from '../../../store/safetyApi';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import PersonLine from '../PersonLine';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useBlocksInfiniteQuery();
  const [unblockUser] = useUnblockUserMutation();
  const unblock = useAction((userId) => unblockUser(userId).unwrap());

  return (
    <ListScreen
      title={t('community.blocked.title')}
      query={query}
      keyOf={(block) => block.blockedId}
      renderItem={({ user, createdAt }) => (
        <Card>
          <PersonLine person={user} detail={format.date(createdAt)} />
          <Button
            title={t('community.blocked.unblock')}
            label={t('community.blocked.unblockNamed', { name: user.displayName })}
            variant="secondary"
            compact
            writes
            disabled={unblock.busy}
            onPress={() => unblock.run(user.id)}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="account-cancel-outline"
          title={t('community.blocked.emptyTitle')}
          message={t('community.blocked.emptyMessage')}
        />
      }
    />
  );
}
