import { isOpenFor } from '../../domain/availability.js';
import { distanceM } from '../../domain/geo.js';
import { MAX_TOTAL_ORE, priceStay } from '../../domain/price.js';
import { vehicleMisfit } from '../../domain/vehicle.js';
import { presentPerson } from '../accounts/present.js';
import { quoteStay } from '../spaces/stays.js';
import { amountsOf } from './offers.js';
import { stayOf } from './requests.js';
import { offerStatus, requestStatus } from './status.js';

// Cells of about 220 by 220 metres at Oslo's latitude.
const CELLS_PER_DEGREE = { lat: 500, lon: 250 };

/** Owners get the centre, and distances from it, no more exactly than the nearest cell. */
function centreFor(viewerId, { driverId, lat, lon }) {
  if (viewerId === driverId) return { lat, lon };
  const round = (degrees, cells) => Math.round(degrees * cells) / cells;
  return { lat: round(lat, CELLS_PER_DEGREE.lat), lon: round(lon, CELLS_PER_DEGREE.lon) };
}

const distanceFor = (viewerId, request, space) =>
  Math.round(distanceM(centreFor(viewerId, request), space));

export function presentRequest(request, viewerId, now) {
  const { id, driverId, radiusKm, areaName, note, lengthCm, heightCm, isEv } = request;
  return {
    id,
    driverId,
    centre: centreFor(viewerId, request),
    radiusKm,
    areaName,
    ...stayOf(request),
    vehicleId: viewerId === driverId ? request.vehicleId : undefined,
    vehicle: request.vehicleId && { lengthCm, heightCm, isEv },
    note,
    status: requestStatus(request, now),
    offerCount: request.offerCount,
    createdAt: request.createdAt,
  };
}

function presentOfferedSpace(offer, viewerId) {
  const { id, title, address, lat, lon } = offer.space;
  const distanceM = distanceFor(viewerId, offer, offer.space);
  return { id, title, address, location: { lat, lon }, distanceM };
}

export function presentOffer(offer, viewerId, now) {
  const { id, requestId, spaceId, ownerId, driverId, conversationId, bookingId, space } = offer;
  return {
    id,
    requestId,
    spaceId,
    ownerId,
    driverId,
    conversationId,
    bookingId,
    ...stayOf(offer),
    ...amountsOf(offer),
    ...(space && quoteStay(space, stayOf(offer), amountsOf(offer))),
    status: offerStatus(offer, now),
    space: space && presentOfferedSpace(offer, viewerId),
    owner: presentPerson(offer.owner),
    plate: viewerId === driverId ? offer.plate : undefined,
    expiresAt: offer.expiresAt,
    createdAt: offer.createdAt,
  };
}

function obstacleOf(space, request) {
  const misfit = vehicleMisfit(request, space);
  if (misfit) return misfit.code;
  if (space.isTaken) return 'taken';
  if (priceStay(space, stayOf(request)).totalOre > MAX_TOTAL_ORE) return 'over_limit';
  return isOpenFor(space, stayOf(request)) ? null : 'closed';
}

export const presentCandidate = (space, request, now) => ({
  spaceId: space.id,
  title: space.title,
  distanceM: distanceFor(space.ownerId, request, space),
  amounts: priceStay(space, stayOf(request)),
  obstacle: obstacleOf(space, request),
  offer: space.offerId && { id: space.offerId, status: offerStatus(space, now) },
});
