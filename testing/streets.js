import { EARTH_RADIUS_M } from '../domain/geo.js';

const DEGREES_PER_METRE = 180 / Math.PI / EARTH_RADIUS_M;

export const north = ({ lat, lon }, metres) => ({ lat: lat + metres * DEGREES_PER_METRE, lon });
export const titles = (spaces) => spaces.map((space) => space.title);

/** Gives a maker of streets: marketplaces so far apart that no search reaches two of them. */
export function createStreets(world) {
  let count = 0;
  return async (marketplaceFields = {}) => {
    count += 1;
    const centre = { lat: 62 + 2 * (count % 5), lon: 5 + 5 * Math.floor(count / 5) };
    const owner = await world.owner();
    const marketplace = await world.marketplace(owner, {
      areaCentre: centre,
      ...marketplaceFields,
    });
    const search = (by, query) => by.get('/api/spaces', { ...centre, ...query });
    return {
      centre,
      owner,
      marketplace,
      search,
      find: async (by, query) => titles((await search(by, query)).items),
      space: (metresNorth, fields, by = owner) =>
        world.space(by, {
          marketplaceId: marketplace.id,
          location: north(centre, metresNorth),
          ...fields,
        }),
    };
  };
}
