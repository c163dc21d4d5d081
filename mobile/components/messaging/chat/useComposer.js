import { MAX_MESSAGE_LENGTH } from '@naboplass/domain/schemas/message';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { useRemembered } from '../../../hooks/useRemembered';
import { api } from '../../../store/api';
import { messageTags } from '../../../store/messagesApi';
import { socket } from '../../../utils/socket';

const ANSWER_MS = 10_000;
const EMPTY = { text: '' };

const sendMessage = (message) =>
  socket
    .timeout(ANSWER_MS)
    .emitWithAck('message:send', message)
    .catch(() => ({ error: { code: 'try_again' } }));

/**
 * A conversation's draft, which stays until the server has stored it. It keeps its `clientId`
 * until it is edited, so that sending it again after a lost answer cannot double it.
 */
export function useComposer(conversationId) {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const [draft, saveDraft] = useRemembered(`message:${conversationId}`, EMPTY);
  const typed = useRef(draft.text);

  function setText(text) {
    typed.current = text;
    saveDraft(text ? { text } : undefined);
  }

  async function sendDraft() {
    const { text, clientId = randomUUID() } = draft;
    saveDraft({ text, clientId });
    const { error } = await sendMessage({ conversationId, text, clientId });
    dispatch(api.util.invalidateTags(messageTags(conversationId)));
    if (error) throw error;
    // What was typed during the wait is the start of the next message.
    if (typed.current.startsWith(text)) setText(typed.current.slice(text.length).trimStart());
  }

  const { run, busy, error } = useAction(sendDraft, { inline: true });
  const { length } = draft.text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && !busy && length > 0 && !isTooLong;
  return { text: draft.text, length, isTooLong, canSend, error, setText, send: run };
}
