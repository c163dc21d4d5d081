// Sets the scene for API, app and browser tests, through the HTTP API alone.
import { bookingSteps } from '../demo/booking.js';
import { createClient } from '../demo/client.js';
import { OSLO_CENTRE } from '../domain/geo.js';
import { osloInstant, toIso } from '../domain/time.js';

export const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMinute: 0,
  endMinute: 1440,
}));

/** `oslo('2027-06-15 10:00')` is that reading of Oslo's clocks, as an ISO instant. */
export function oslo(reading) {
  const [date, hours, minutes, seconds = 0] = reading.split(/[ :]/);
  return toIso(osloInstant(date, hours * 60 + Number(minutes)) + seconds * 1000);
}

export const stay = (start, end) => ({ start: oslo(start), end: oslo(end) });

export function createWorld(url) {
  const visitor = createClient(url);

  /** A signed-in user: an API client with `id`, `token` and `displayName`. */
  async function user(displayName = 'Kari Nordmann', fields = {}) {
    const { id, token } = await visitor.post('/demo/users', { displayName, ...fields });
    return { ...createClient(url, token), id, token, displayName };
  }

  async function driver(displayName = 'Dina Driver', vehicleFields = {}) {
    const person = await user(displayName);
    const fields = { plate: 'EL12345', lengthCm: 450, heightCm: 160, isEv: true, ...vehicleFields };
    return { ...person, vehicle: await person.post('/api/vehicles', fields) };
  }

  const owner = (displayName = 'Ola Owner') => user(displayName, { payoutsEnabled: true });

  const marketplace = (admin, fields = {}) =>
    admin.post('/api/marketplaces', {
      name: 'Sentrum',
      areaCentre: OSLO_CENTRE,
      radiusKm: 20,
      visibility: 'open',
      ...fields,
    });

  /** 20 kr an hour, instant-book, always open; in a new open marketplace unless one is named. */
  async function space(by, fields = {}) {
    const location = fields.location ?? OSLO_CENTRE;
    return by.post('/api/spaces', {
      marketplaceId: fields.marketplaceId ?? (await marketplace(by, { areaCentre: location })).id,
      title: 'Garasjeplass',
      address: 'Storgata 1, Oslo',
      location,
      rules: 'Rygg inn.',
      priceOrePerHour: 2000,
      instantBook: true,
      cancellationHours: 24,
      windows: ALWAYS_OPEN,
      ...fields,
    });
  }

  return {
    url,
    visitor,
    user,
    driver,
    owner,
    marketplace,
    space,
    ...bookingSteps(url),
    setClock: (reading) => visitor.post('/demo/clock', { now: oslo(reading) }),
    setStripeFault: (fault) => visitor.post('/demo/stripe', { fault }),
    money: () => visitor.get('/demo/money'),
  };
}
