import { insertRow } from '../db/columns.js';
import { badgeRoutes, flagBookingChange } from './badges.js';
import { conversationRoutes } from './routes.js';
import { handleSockets } from './socket.js';

export function createMessages(services) {
  handleSockets(services);
  return {
    api: [conversationRoutes(services), badgeRoutes(services)],
    flagBookingChange,
    async openConversation(tx, { spaceId, driverId, ownerId }) {
      const row = { spaceId, driverId, ownerId, createdAt: services.clock.now() };
      return (await insertRow(tx, 'conversations', row)).id;
    },
  };
}
