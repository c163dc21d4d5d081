// A private marketplace in full use, in which every private detail is a text that can be searched for.
import { requestParking, sendOffer } from './offers.js';
import { plainPhoto } from './photos.js';
import { connect } from './sockets.js';
import { stay } from './world.js';

export const SCENE_TIME = '2027-02-01 12:00';
export const UNDER_WAY = stay(SCENE_TIME, '2027-02-01 15:00');
export const NEXT_WEEK = stay('2027-02-08 10:00', '2027-02-08 13:00');

export const DETAILS = {
  owner: {
    phone: '+4791827364',
    title: 'Skjult garasje',
    address: 'Gjemselsveien 7',
    lat: 59.912347,
    lon: 10.751873,
    rules: 'Ikke vekk papegøyen',
    accessNote: 'Portkode 4-7-1-1',
    joinNote: 'Leilighet H0402',
    message: 'Nøkkelen ligger under matta',
    objection: 'Porten sto åpen hele dagen',
  },
  driver: {
    phone: '+4792837465',
    plate: 'ZX98761',
    joinNote: 'Leilighet H0701',
    requestNote: 'Besøker tante Gudrun',
    message: 'Jeg kommer i rød kassebil',
    claim: 'En tilhenger sto i veien',
    report: 'Han svarte frekt',
  },
};

export async function photoForm() {
  const form = new FormData();
  form.set('photo', new Blob([await plainPhoto(40, 30).toBuffer()]), 'photo.jpg');
  return form;
}

/** Has a user apply to a marketplace, and its admin make each of the decisions in turn. */
export async function apply({ admin, marketplace }, user, decisions, note) {
  const path = `/api/marketplaces/${marketplace.id}`;
  await user.post(`${path}/join`, { note });
  for (const status of decisions) await admin.patch(`${path}/members/${user.id}`, { status });
  return user;
}

/** What makes more of each thing, for tests that use one up. Each has a space of its own. */
function makers(world, { owner, driver, marketplace }) {
  const { title, address, lat, lon, rules, accessNote } = DETAILS.owner;
  const location = { lat, lon };
  const listing = { marketplaceId: marketplace.id, title, address, location, rules, accessNote };
  const space = (fields) => world.space(owner, { ...listing, ...fields });
  const booking = async (times, fields) => world.book(driver, await space(fields), times);
  const request = () => requestParking(driver, { note: DETAILS.driver.requestNote });

  async function activeBooking() {
    const made = await booking(UNDER_WAY);
    await world.product.sweep.settle();
    return made;
  }

  return {
    space,
    booking,
    request,
    activeBooking,
    upload: async () => owner.post('/api/photos', await photoForm()),
    offer: async () => sendOffer(owner, await request(), await space()),
    checkout: async () => world.checkout(driver, await space(), NEXT_WEEK),
    async claim() {
      const { id } = await activeBooking();
      return driver.post(`/api/bookings/${id}/claim`, { text: DETAILS.driver.claim });
    },
  };
}

/** An admin, an owner and a driver, with a space, a booking under way, a claim, an offer, a chat and reports. */
export async function privateScene(world, people = {}) {
  const admin = await world.user('Astrid Admin');
  const { owner = await world.owner(), driver: person = await world.user() } = people;
  const car = { plate: DETAILS.driver.plate, lengthCm: 450, heightCm: 160 };
  const driver = { ...person, vehicle: await person.post('/api/vehicles', car) };
  const marketplace = await world.marketplace(admin, { visibility: 'private' });
  const scene = { admin, owner, driver, marketplace };
  for (const role of ['owner', 'driver']) {
    await scene[role].patch('/api/me', { phone: DETAILS[role].phone });
    await apply(scene, scene[role], ['approved'], DETAILS[role].joinNote);
  }

  const make = makers(world, scene);
  const space = await make.space({ photos: [(await make.upload()).path] });
  const booking = await world.book(driver, space, UNDER_WAY);
  const claimed = await make.claim();
  await owner.post(`/api/bookings/${claimed.id}/object`, { text: DETAILS.owner.objection });
  const offer = await make.offer();

  const messages = {};
  for (const role of ['owner', 'driver']) {
    const socket = await connect(world.url, scene[role]);
    messages[role] = (await socket.send(booking.conversationId, DETAILS[role].message)).message;
  }
  const report = (targetType, targetId) =>
    driver.post('/api/reports', {
      targetType,
      targetId,
      reason: 'other',
      text: DETAILS.driver.report,
    });
  await report('space', space.id);
  await report('message', messages.owner.id);
  return { ...scene, make: { ...make, report }, space, booking, claimed, offer, messages };
}
