import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChrome } from '../../../hooks/useChrome';
import { usePersonName } from '../../../hooks/usePersonName';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useConversationQuery } from '../../../store/messagesApi';
import { colors, spacing } from '../../../theme';
import { socket } from '../../../utils/socket';
import BlockModal from '../../community/BlockModal';
import ReportModal from '../../community/ReportModal';
import Notice from '../../ui/Notice';
import Pinned from '../../ui/Pinned';
import QueryStatus from '../../ui/QueryStatus';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import ScreenFrame from '../../ui/ScreenFrame';
import Composer from './Composer';
import ConversationSubject from './ConversationSubject';
import MessageList from './MessageList';

const join = (conversationId) => socket.emit('conversation:join', { conversationId });

function useRoom(conversationId) {
  useSocketEvent('connect', () => join(conversationId));
  useEffect(() => {
    if (socket.connected) join(conversationId);
  }, [conversationId]);
}

export default function ConversationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { top } = useChrome();
  const nameOf = usePersonName();
  const { conversationId } = route.params;
  const query = useConversationQuery(conversationId);
  // Null, `menu`, `flagging` (choosing a message to report) or `blocking`.
  const [mode, setMode] = useState(null);
  const [reported, setReported] = useState(null);
  useRoom(conversationId);

  const conversation = query.currentData;
  if (!conversation || query.error?.code === 'not_found') {
    return (
      <Screen title={t('common.tabs.Messages')}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const { other } = conversation;
  const name = nameOf(other);

  function report(target) {
    setMode(null);
    setReported(target);
  }
  const reportMessage = ({ id }) =>
    report({ type: 'message', id, label: t('messaging.chat.theMessage') });

  const menu = {
    icon: mode ? 'close' : 'dots-vertical',
    label: t(mode ? 'common.close' : 'messaging.chat.menu'),
    onPress: () => setMode(mode ? null : 'menu'),
  };
  const footer = other.deleted ? (
    <Notice tone="neutral" text={t('messaging.chat.closed')} />
  ) : (
    <Composer key={conversationId} conversationId={conversationId} />
  );

  return (
    <ScreenFrame
      title={name}
      background="panel"
      action={other.deleted ? undefined : menu}
      footer={footer}
    >
      <Pinned style={[styles.strip, { paddingTop: top + spacing.xs }]}>
        {mode === 'menu' && (
          <>
            <Row
              icon="flag-outline"
              label={t('messaging.chat.reportMessage')}
              onPress={() => setMode('flagging')}
            />
            <Row
              icon="account-alert-outline"
              label={t('messaging.chat.reportPerson', { name })}
              onPress={() => report({ type: 'user', id: other.id, label: name })}
            />
            <Row
              last
              destructive
              icon="cancel"
              label={t('messaging.chat.block', { name })}
              onPress={() => setMode('blocking')}
            />
          </>
        )}
        {mode === 'flagging' && <Notice text={t('messaging.chat.chooseMessage')} />}
        {!mode && <ConversationSubject conversation={conversation} />}
      </Pinned>
      <MessageList
        conversation={conversation}
        onReport={mode === 'flagging' ? reportMessage : undefined}
      />
      {reported && <ReportModal targets={[reported]} onClose={() => setReported(null)} />}
      {mode === 'blocking' && (
        <BlockModal
          person={other}
          onBlocked={() => navigation.popTo('Tabs', { screen: 'Messages' })}
          onClose={() => setMode(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.xs,
    backgroundColor: colors.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
});
