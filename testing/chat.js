import { io } from 'socket.io-client';

/** Sends messages as a user, for app and browser tests, and gives the last acknowledgement. */
export async function write(url, { token }, conversationId, ...texts) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  let answer;
  for (const text of texts)
    answer = await socket.emitWithAck('message:send', { conversationId, text });
  socket.close();
  return answer;
}
