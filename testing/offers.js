// Requests and offers for API, app and browser tests, through the HTTP API alone.
import { OSLO_CENTRE } from '../domain/geo.js';
import { stay } from './world.js';

export const requestBody = (driver, fields = {}) => ({
  centre: OSLO_CENTRE,
  radiusKm: 1,
  vehicleId: driver.vehicle.id,
  ...stay('2027-02-08 10:00', '2027-02-08 13:00'),
  ...fields,
});

export const requestParking = (driver, fields) =>
  driver.post('/api/requests', requestBody(driver, fields));

export const sendOffer = (owner, request, space) =>
  owner.post(`/api/requests/${request.id}/offers`, { spaceId: space.id });

export const acceptance = ({ id, quoteVersion }) => ({
  offerId: id,
  quoteVersion,
  acceptTerms: true,
});

/** A new driver's request, answered by a new owner. `spaceFields.location` places both. */
export async function offerScene(world, spaceFields = {}) {
  const [owner, driver] = await Promise.all([world.owner(), world.driver()]);
  const space = await world.space(owner, spaceFields);
  const request = await requestParking(driver, { centre: space.location });
  const offer = await sendOffer(owner, request, space);
  return { owner, driver, space, request, offer, conversationId: offer.conversationId };
}
