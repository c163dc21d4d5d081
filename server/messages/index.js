import { insertRow } from '../db/columns.js';

export function createMessages({ clock }) {
  return {
    async openConversation(tx, { spaceId, driverId, ownerId }) {
      const row = { spaceId, driverId, ownerId, createdAt: clock.now() };
      return (await insertRow(tx, 'conversations', row)).id;
    },
  };
}
