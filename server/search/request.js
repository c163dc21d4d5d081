import { OSLO_CENTRE } from '../../domain/geo.js';
import { Refusal, found, invalid } from '../../domain/refusal.js';
import { isId } from '../../domain/schemas/fields.js';
import { searchSchema } from '../../domain/schemas/search.js';
import { bearerToken, hashToken } from '../accounts/sessions.js';
import { pageFields } from '../http/paging.js';
import { requireValidStay } from '../spaces/stays.js';
import { createQueryParser } from './parseQuery.js';
import { homeMarketplace } from './queries.js';

const parseSearch = createQueryParser(searchSchema.shape(pageFields));

function vehicleOf({ vehicleId, lengthCm, heightCm }, viewer) {
  if (vehicleId) return found(viewer.lengthCm && viewer);
  return lengthCm || heightCm ? { lengthCm, heightCm } : null;
}

function givenCentre({ lat, lon }) {
  if (lat === undefined && lon === undefined) return null;
  if (lat === undefined) throw invalid({ lat: 'required' });
  if (lon === undefined) throw invalid({ lon: 'required' });
  return { lat, lon, source: 'given' };
}

async function homeCentre(db, viewerId, marketplaceId) {
  const home = await homeMarketplace(db, viewerId, marketplaceId);
  return home ? { ...home, source: 'marketplace' } : { ...OSLO_CENTRE, source: 'oslo' };
}

/** Signs a request in and reads it. Gives its search, and the catalogue as it stands now. */
export async function openSearch({ db, clock, userLimits, mirror }, req) {
  const { query } = req;
  const vehicleId = isId(query.vehicleId) ? query.vehicleId : null;
  const { catalogue, viewer } = await mirror.consult(hashToken(bearerToken(req)), vehicleId);
  if (!viewer) throw new Refusal('unauthenticated');
  req.user = viewer;
  await userLimits.reads.consume(viewer.id);

  const search = parseSearch(query);
  search.viewer = viewer;
  search.now = +clock.now();
  requireValidStay(search, search.now);
  search.vehicle = vehicleOf(search, viewer);
  search.centre = givenCentre(search) ?? (await homeCentre(db, viewer.id, search.marketplaceId));
  return { catalogue, search };
}
