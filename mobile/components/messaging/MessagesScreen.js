import { useTranslation } from 'react-i18next';
import { useConversationsInfiniteQuery } from '../../store/messagesApi';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ListScreen from '../ui/ListScreen';
import ConversationCard from './chat/ConversationCard';

export default function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useConversationsInfiniteQuery();

  return (
    <ListScreen
      heading={t('common.tabs.Messages')}
      query={query}
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('messaging.chat.noConversations')}
          message={t('messaging.chat.noConversationsHelp')}
        >
          <Button
            title={t('messaging.chat.findSpace')}
            onPress={() => navigation.navigate('Explore')}
          />
        </EmptyState>
      }
    />
  );
}
