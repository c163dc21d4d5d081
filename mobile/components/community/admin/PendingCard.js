import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useChangeMemberMutation } from '../../../store/adminApi';
import { showDone } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import PersonLine from '../PersonLine';
import AskingButton from './AskingButton';

export default function PendingCard({ item: { marketplaceId, userId, user, note, requestedAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [changeMember] = useChangeMemberMutation();
  const name = user.displayName;
  const decide = (status) => changeMember({ marketplaceId, userId, status }).unwrap();
  const approve = useAction(async () => {
    await decide('approved');
    showDone(t('community.members.approved', { name }));
  });

  return (
    <Card>
      <PersonLine
        person={user}
        detail={t('community.members.asked', { date: format.date(requestedAt) })}
      />
      {note ? <Text>{note}</Text> : null}
      <Stack row wrap>
        <AskingButton
          destructive
          title={t('community.members.reject')}
          question={t('community.members.rejectQuestion', { name })}
          message={t('community.members.rejectMessage')}
          onConfirm={() => decide('rejected')}
        />
        <Button
          title={t('community.members.approve')}
          compact
          grow
          writes
          busy={approve.busy}
          onPress={approve.run}
        />
      </Stack>
    </Card>
  );
}
