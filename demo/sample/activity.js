import { toIsoInterval } from '../../domain/intervals.js';
import { HOUR, MINUTE, addDays, osloDate, osloInstant } from '../../domain/time.js';
import { storeMessage } from '../../server/messages/send.js';
import { placeNamed } from './streets.js';

/** Bookings in every state, with messages, requests, an offer and a report, lived through in order. */
export async function createActivity({ product, standIn }, { people, spaces, now }) {
  const { driver, owner, neighbours } = people;
  const at = (days, hour) => osloInstant(addDays(osloDate(now), days), hour * 60);
  const hours = (days, from, until) =>
    toIsoInterval({ start: at(days, from), end: at(days, until) });

  async function travelTo(instant) {
    product.clock.stopAt(instant);
    await product.sweep.settle();
  }

  async function book(by, space, stay) {
    const order = { spaceId: space.id, vehicleId: by.vehicle.id, ...stay };
    const { quoteVersion } = await by.post('/api/quotes', order);
    const { id, clientSecret } = await by.post('/api/checkouts', {
      ...order,
      quoteVersion,
      acceptTerms: true,
    });
    if (clientSecret) await standIn.pay({ clientSecret, outcome: 'success' });
    return by.get(`/api/bookings/${(await by.get(`/api/checkouts/${id}`)).bookingId}`);
  }

  const act = (by, booking, action) => by.post(`/api/bookings/${booking.id}/${action}`, {});
  const say = (by, { conversationId }, text) =>
    product.db.tx((tx) =>
      storeMessage(tx, { conversationId, senderId: by.id, text, now: product.clock.now() }),
    );

  for (const [i, days] of [-64, -41, -35, -20, -12].entries()) {
    await travelTo(at(days - 1, 19));
    await book(i % 2 ? driver : neighbours[i], spaces.garage, hours(days, 8, 13 + i));
  }
  await travelTo(at(-9, 10));
  await act(owner, await book(driver, spaces.courtyard, hours(-7, 17, 22)), 'reject');
  await act(driver, await book(driver, spaces.neighbours, hours(-6, 10, 14)), 'cancel');
  await book(driver, spaces.free, hours(-4, 11, 15));
  await book(neighbours[5], spaces.garage, hours(-2, 9, 16));

  const thisHour = Math.floor(now / HOUR) * HOUR;
  await travelTo(thisHour - 2 * HOUR);
  for (const person of [driver, owner]) await person.delete('/api/booking-changes');
  await book(
    driver,
    spaces.neighbours,
    toIsoInterval({ start: thisHour - HOUR, end: thisHour + 4 * HOUR }),
  );
  const upcoming = await book(driver, spaces.garage, hours(2, 17, 22));
  await say(driver, upcoming, 'Hei! Er det greit at jeg lader mens jeg står der?');
  await travelTo(now - 20 * MINUTE);
  await book(driver, spaces.courtyard, hours(4, 12, 18));
  await book(neighbours[2], spaces.courtyard, hours(3, 9, 12));

  const centre = placeNamed('Markveien', 30).location;
  const ask = (by, stay, note) =>
    by.post('/api/requests', { centre, radiusKm: 1, vehicleId: by.vehicle.id, note, ...stay });
  const request = await ask(driver, hours(6, 15, 23), 'Får besøk av foreldrene mine.');
  await owner.post(`/api/requests/${request.id}/offers`, { spaceId: spaces.garage.id });
  await ask(neighbours[6], hours(5, 8, 16), 'Venter rørlegger, og trenger plass til bilen hans.');
  await neighbours[4].post('/api/reports', {
    targetType: 'space',
    targetId: spaces.free.id,
    reason: 'wrong_info',
    text: 'Innkjørselen er fra sidegata, ikke der nålen står.',
  });
  await travelTo(now - 5 * MINUTE);
  await say(owner, upcoming, 'Ja visst. Laderen henger på søylen til høyre.');
}
