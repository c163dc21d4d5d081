import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../../store/accountApi';
import { useChangeMemberMutation } from '../../../store/adminApi';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import PersonLine from '../PersonLine';
import AskingButton from './AskingButton';

export default function MemberCard({ item: { marketplaceId, userId, user, role, note } }) {
  const { t } = useTranslation();
  const isMe = useMeQuery().data?.id === userId;
  const [changeMember] = useChangeMemberMutation();
  const name = user.displayName;
  const change = (fields) => changeMember({ marketplaceId, userId, ...fields }).unwrap();
  const status = t(`community.membership.status.${role === 'admin' ? 'admin' : 'approved'}`);
  const newRole = role === 'admin' ? 'member' : 'admin';

  return (
    <Card>
      <PersonLine person={user} detail={[status, note].filter(Boolean).join(' · ')} />
      <Stack row wrap>
        {!isMe && (
          <AskingButton
            destructive
            title={t('common.remove')}
            question={t('community.members.removeQuestion', { name })}
            message={t('community.members.removeMessage')}
            onConfirm={() => change({ status: 'removed' })}
          />
        )}
        <AskingButton
          title={t(`community.members.make.${newRole}.title`)}
          question={t(`community.members.make.${newRole}.question`, { name })}
          message={t('community.members.adminPowers')}
          onConfirm={() => change({ role: newRole })}
        />
      </Stack>
    </Card>
  );
}
