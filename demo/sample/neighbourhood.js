import { isWithinKm } from '../../domain/geo.js';
import { HOURS, listSpace } from './listings.js';
import { SAMPLE_ADDRESSES, placeAt, placeNamed } from './streets.js';

const PUBLIC_SPACES = 50;

const AREAS = {
  grunerlokka: {
    name: 'Grünerløkka nabolag (eksempel)',
    areaCentre: { lat: 59.9235, lon: 10.759 },
    radiusKm: 1,
    visibility: 'open',
  },
  centre: {
    name: 'Sentrum og Grønland (eksempel)',
    areaCentre: { lat: 59.9145, lon: 10.752 },
    radiusKm: 2,
    visibility: 'open',
  },
  cooperative: {
    name: 'Seilduken borettslag (eksempel)',
    areaCentre: { lat: 59.9255, lon: 10.7605 },
    radiusKm: 0.5,
    visibility: 'private',
  },
  condominium: {
    name: 'Sameiet Akersveien (eksempel)',
    areaCentre: { lat: 59.921, lon: 10.7462 },
    radiusKm: 0.4,
    visibility: 'private',
  },
};

async function createMarketplaces({ admin, driver, owner, neighbours }) {
  const join = (person, { id }) => person.post(`/api/marketplaces/${id}/join`, {});
  const created = {};
  for (const [key, area] of Object.entries(AREAS)) {
    created[key] = await (key === 'condominium' ? neighbours[7] : admin).post(
      '/api/marketplaces',
      area,
    );
  }
  for (const person of [driver, owner, ...neighbours]) {
    await join(person, created.grunerlokka);
    await join(person, created.centre);
  }
  for (const resident of [driver, owner, ...neighbours.slice(0, 3)]) {
    await join(resident, created.cooperative);
    await admin.patch(`/api/marketplaces/${created.cooperative.id}/members/${resident.id}`, {
      status: 'approved',
    });
  }
  return created;
}

/** Four marketplaces and 60 spaces. Gives those that the sample's activity takes place in. */
export async function createNeighbourhood(people) {
  const { owner, neighbours } = people;
  const { grunerlokka, centre, cooperative, condominium } = await createMarketplaces(people);

  const stride = Math.floor(SAMPLE_ADDRESSES.length / PUBLIC_SPACES);
  for (let n = 0; n < PUBLIC_SPACES; n += 1) {
    const place = placeAt(SAMPLE_ADDRESSES[n * stride + 7]);
    const { id } = isWithinKm(place.location, grunerlokka.areaCentre, 0.7) ? grunerlokka : centre;
    await listSpace(neighbours[n % neighbours.length], n, { ...place, marketplaceId: id });
  }
  for (const [n, resident] of neighbours.slice(0, 3).entries()) {
    const fields = { marketplaceId: cooperative.id, priceOrePerHour: n * 500 };
    await listSpace(resident, n + 1, { ...placeNamed('Seilduksgata', 18 + n * 5), ...fields });
  }
  for (const n of [1, 3]) {
    await listSpace(neighbours[7], n, {
      ...placeNamed('Akersveien', 16 + n),
      marketplaceId: condominium.id,
    });
  }

  const open = {
    marketplaceId: centre.id,
    windows: HOURS.always,
    instantBook: true,
    cancellationHours: 24,
  };
  const list = (by, n, street, number, fields) =>
    listSpace(by, n, { ...open, ...placeNamed(street, number), ...fields });
  await list(owner, 4, 'Toftes gate', 24, { windows: HOURS.atWork, active: false });
  const spaces = {
    courtyard: await list(owner, 0, 'Torggata', 30, { priceOrePerHour: 2000, instantBook: false }),
    garage: await list(owner, 3, 'Markveien', 35, { priceOrePerHour: 3000 }),
    neighbours: await list(neighbours[0], 1, 'Storgata', 21, { priceOrePerHour: 2500 }),
    free: await list(neighbours[1], 2, 'Nordre gate', 9, { priceOrePerHour: 0 }),
  };
  return { spaces, cooperative };
}
