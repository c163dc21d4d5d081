export const photoPaths = ({ id, photoIds }) =>
  photoIds.map((photoId) => `/api/spaces/${id}/photos/${photoId}`);

/** What anyone who may see a space is told of it in a list, from its `spaces` row. */
export const presentListing = (space) => ({
  id: space.id,
  ownerId: space.ownerId,
  marketplaceId: space.marketplaceId,
  title: space.title,
  address: space.address,
  location: { lat: space.lat, lon: space.lon },
  maxLengthCm: space.maxLengthCm,
  maxHeightCm: space.maxHeightCm,
  hasCharger: space.hasCharger,
  priceOrePerHour: space.priceOrePerHour,
  instantBook: space.instantBook,
  cancellationHours: space.cancellationHours,
  photos: photoPaths(space),
  active: space.active,
});

// A schedule tells when its owner is away, which a blocked or removed driver has no need to know.
const NO_SCHEDULE = { windows: [], blockedDates: [], openPeriods: [] };

/** A whole space, from `visibleSpace`'s row. The access note is the caller's to add. */
export function presentSpace(space, viewerId) {
  const isOwn = space.ownerId === viewerId;
  const { windows, blockedDates, openPeriods } = isOwn || space.isOffered ? space : NO_SCHEDULE;
  return {
    ...presentListing(space),
    rules: space.rules,
    windows,
    blockedDates,
    openPeriods,
    marketplaceName: space.marketplaceName,
    platformFeePct: space.platformFeePct,
    isOwn,
    isOffered: space.isOffered,
    ...(isOwn && { hiddenReason: space.hiddenReason, version: space.version }),
  };
}
