import { osloDate } from '@naboplass/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import { now } from '../../../utils/serverClock';
import Avatar from '../../ui/Avatar';
import Badge from '../../ui/Badge';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const ONE_LINE = { numberOfLines: 1, dataSet: { mayTruncate: '' } };

function previewOf({ lastMessage, other }, t) {
  if (!lastMessage) return t('messaging.chat.noMessages');
  const text = lastMessage.text || t('messaging.chat.deleted');
  return lastMessage.senderId === other.id ? text : t('messaging.chat.fromYou', { text });
}

export default function ConversationCard({ conversation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, other, spaceTitle, start, lastMessage, unreadCount, createdAt } = conversation;
  const name = usePersonName()(other);
  const at = lastMessage?.createdAt ?? createdAt;
  const subject = [start && format.day(start), spaceTitle].filter(Boolean).join(' · ');
  const preview = previewOf(conversation, t);

  return (
    <Card onPress={() => navigation.navigate('Conversation', { conversationId: id })}>
      <Stack row>
        <Avatar name={name} size={50} />
        <Stack grow gap={2}>
          <Stack row gap="sm">
            <Stack grow>
              <Text variant="rowStrong">{name}</Text>
            </Stack>
            <Text variant="small" maxFontSizeMultiplier={1.2}>
              {osloDate(at) === osloDate(now()) ? format.time(at) : format.day(at)}
            </Text>
          </Stack>
          <Text variant="caption" {...ONE_LINE}>
            {subject}
          </Text>
          <Stack row gap="sm">
            <Stack grow>
              <Text variant={unreadCount ? 'bodyStrong' : 'body'} {...ONE_LINE}>
                {preview}
              </Text>
            </Stack>
            <Badge count={unreadCount} />
          </Stack>
        </Stack>
      </Stack>
    </Card>
  );
}
