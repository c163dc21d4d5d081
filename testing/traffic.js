// Bookings and messages that go on through outages, with a record of what was acknowledged.
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { createClient } from '../demo/client.js';
import { createWorld } from './world.js';

const DRIVERS_PER_SERVER = 3;
const MESSAGE_GAP_MS = 15;
const RETRY_MS = 100;
const PATIENCE_MS = 60_000;
/** How a dead server or an absent database looks to a client. Anything else is a fault. */
const OUTAGE = /fetch failed|terminated|try_again|disconnected|timed out/;

/** Waits until `isSo()` holds. */
export async function eventually(isSo, what) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await pause(RETRY_MS);
  }
}

/** The same user, talking to another server. */
export const at = (url, user) => ({ ...user, ...createClient(url, user.token) });

/** `nextOrder()` gives `{space, times}` to book; `chat` is `{writer, conversationId}`. */
export function startTraffic(urls, { nextOrder, chat }) {
  const acknowledged = { bookings: [], messages: [] };
  const faults = [];
  let running = true;

  async function repeat(kind, url, act) {
    while (running) {
      try {
        acknowledged[kind].push({ url, ...(await act()) });
      } catch (error) {
        if (!OUTAGE.test(error.message)) faults.push(error.message);
        await pause(RETRY_MS);
      }
    }
  }

  function keepBooking(url) {
    const world = createWorld(url);
    return repeat('bookings', url, async () => {
      const driver = await world.driver();
      const { space, times } = nextOrder();
      const checkout = await world.checkout(driver, space, times);
      await world.pay(checkout);
      const { bookingId } = await driver.get(`/api/checkouts/${checkout.id}`);
      return { driver, booking: await driver.get(`/api/bookings/${bookingId}`) };
    });
  }

  async function keepWriting(url) {
    const { writer, conversationId } = chat;
    const options = { transports: ['websocket'], forceNew: true, reconnectionDelayMax: 500 };
    const socket = io(url, { ...options, auth: { token: writer.token } });
    await once(socket, 'connect');
    let count = 0;
    await repeat('messages', url, async () => {
      await pause(MESSAGE_GAP_MS);
      const sent = { conversationId, text: `Melding ${(count += 1)} til ${url}` };
      const { message, error } = await socket.timeout(2000).emitWithAck('message:send', sent);
      if (error) throw new Error(JSON.stringify(error));
      return { message };
    });
    socket.close();
  }

  const clients = urls.flatMap((url) => [
    keepWriting(url),
    ...Array.from({ length: DRIVERS_PER_SERVER }, () => keepBooking(url)),
  ]);

  return {
    /** Resolves when each of these servers has acknowledged `count` more of both kinds. */
    async flowsThrough(servers, count) {
      const waits = Object.entries(acknowledged).flatMap(([kind, items]) => {
        const before = items.length;
        const since = (url) => items.slice(before).filter((item) => item.url === url).length;
        return servers.map(({ url }) => eventually(() => since(url) >= count, `${kind} at ${url}`));
      });
      await Promise.all(waits);
    },
    async stop() {
      running = false;
      await Promise.all(clients);
      return { ...acknowledged, faults };
    },
  };
}
