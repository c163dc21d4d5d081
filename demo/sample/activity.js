import { toIsoInterval } from '../../domain/intervals.js';
import { HOUR, MINUTE, addDays, osloDate, osloInstant } from '../../domain/time.js';
import { storeMessage } from '../../server/messages/send.js';
import { bookingSteps } from '../booking.js';
import { placeNamed } from './streets.js';

/** Each is a day, counted from today, and what the driver and the owner said. */
const EARLIER_STAYS = [
  [-64, 'Hei! Er det lett å finne fram?', 'Ja, porten er rett ved bakeriet.'],
  [-41, 'Kommer rundt åtte i morgen.', 'Fint, vaktmesteren vet om deg.'],
  [-35, 'Går det med takboks? Bilen blir 195 høy.', 'Det går fint.'],
  [-20, 'Samme plass som sist?', 'Ja, plass 3. Velkommen tilbake!'],
  [-12, 'Må jeg ha med ladekabel?', 'Ja, type 2.'],
];

/** Bookings in every state, with messages, requests and work for the board, lived through in order. */
export async function createActivity({ url, product }, { people, spaces, cooperative, now }) {
  const { driver, owner, neighbours } = people;
  const { book } = bookingSteps(url);
  const at = (days, hour) => osloInstant(addDays(osloDate(now), days), hour * 60);
  const hours = (days, from, until) =>
    toIsoInterval({ start: at(days, from), end: at(days, until) });

  async function travelTo(instant) {
    product.clock.stopAt(instant);
    await product.sweep.settle();
  }

  const act = (by, booking, action, body = {}) =>
    by.post(`/api/bookings/${booking.id}/${action}`, body);
  const say = (by, { conversationId }, text) =>
    product.db.tx((tx) =>
      storeMessage(tx, { conversationId, senderId: by.id, text, now: product.clock.now() }),
    );

  /** The driver and the owner of a booking or an offer speak in turn, and each reads the other. */
  async function talk(subject, ...texts) {
    const parties = [subject.driverId, subject.ownerId].map((id) =>
      [driver, owner, ...neighbours].find((person) => person.id === id),
    );
    for (const [turn, text] of texts.entries()) {
      const { message } = await say(parties[turn % 2], subject, text);
      await parties[(turn + 1) % 2].post(`/api/conversations/${subject.conversationId}/read`, {
        seq: message.seq,
      });
    }
    return subject;
  }

  for (const [i, [days, ...texts]] of EARLIER_STAYS.entries()) {
    await travelTo(at(days - 1, 19));
    const guest = i % 2 ? driver : neighbours[i];
    await talk(await book(guest, spaces.garage, hours(days, 8, 13 + i)), ...texts);
    await travelTo(at(days + 1, 13 + i));
  }
  await travelTo(at(-9, 10));
  const refused = await book(driver, spaces.courtyard, hours(-7, 17, 22));
  await talk(refused, 'Passer det den kvelden?', 'Beklager, da trenger jeg plassen selv.');
  await act(owner, refused, 'reject');
  const dropped = await book(driver, spaces.neighbours, hours(-6, 10, 14));
  await talk(dropped, 'Møtet ble flyttet, så jeg må avbestille.', 'Helt i orden.');
  await act(driver, dropped, 'cancel');
  await talk(
    await book(driver, spaces.free, hours(-4, 11, 15)),
    'Takk for lånet!',
    'Bare hyggelig.',
  );
  await travelTo(at(-3, 18));
  await talk(
    await book(neighbours[5], spaces.garage, hours(-2, 9, 16)),
    'Jeg kommer litt over ni.',
  );
  const thwarted = await book(neighbours[3], spaces.neighbours, hours(-1, 9, 12));
  await travelTo(at(-1, 9) + 10 * MINUTE);
  await act(neighbours[3], thwarted, 'claim', { text: 'Det sto en tilhenger på plassen.' });
  await travelTo(at(-1, 16));

  const thisHour = Math.floor(now / HOUR) * HOUR;
  await travelTo(thisHour - 2 * HOUR);
  for (const person of [driver, owner]) await person.delete('/api/booking-changes');
  const underWay = toIsoInterval({ start: thisHour - HOUR, end: thisHour + 4 * HOUR });
  await talk(
    await book(driver, spaces.neighbours, underWay),
    'Er der om en times tid.',
    'Supert. Koden til porten står i bestillingen.',
  );
  const upcoming = await book(driver, spaces.garage, hours(2, 17, 22));
  await talk(upcoming, 'Hei! Er det greit at jeg lader mens jeg står der?');

  await travelTo(now - 20 * MINUTE);
  await talk(
    await book(driver, spaces.courtyard, hours(4, 12, 18)),
    'Jeg skal i bursdag i gården.',
  );
  const asked = await book(neighbours[2], spaces.courtyard, hours(3, 9, 12));
  await say(neighbours[2], asked, 'Hei! Skal til tannlegen rett over gata. Håper det passer.');

  const centre = placeNamed('Markveien', 30).location;
  const ask = (by, stay, note) =>
    by.post('/api/requests', { centre, radiusKm: 1, vehicleId: by.vehicle.id, note, ...stay });
  const request = await ask(driver, hours(6, 15, 23), 'Får besøk av foreldrene mine.');
  const offer = await owner.post(`/api/requests/${request.id}/offers`, {
    spaceId: spaces.garage.id,
  });
  await talk(offer, 'Er det heis opp fra garasjen?', 'Ja, rett ved plassen.');
  await ask(neighbours[6], hours(5, 8, 16), 'Venter rørlegger, og trenger plass til bilen hans.');

  const apply = (by, note) => by.post(`/api/marketplaces/${cooperative.id}/join`, { note });
  await apply(neighbours[3], 'Leilighet H0302, oppgang B');
  await apply(neighbours[4], 'Flytter inn i H0104 neste måned');
  await neighbours[4].post('/api/reports', {
    targetType: 'space',
    targetId: spaces.free.id,
    reason: 'wrong_info',
    text: 'Innkjørselen er fra sidegata, ikke der nålen står.',
  });
  await travelTo(now - 5 * MINUTE);
  await say(owner, upcoming, 'Ja visst. Laderen henger på søylen til høyre.');
}
