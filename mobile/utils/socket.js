import { io } from 'socket.io-client';
import { SERVER_URL } from '../platform/serverUrl';

/** Connected while someone is signed in. WebSocket only, so servers need no sticky sessions. */
export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 15_000,
});
