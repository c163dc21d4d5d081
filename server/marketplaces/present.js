import { isMember, reapplyTime } from '../../domain/membership.js';
import { toIso } from '../../domain/time.js';
import { presentPerson } from '../accounts/present.js';

export function presentMembership(membership) {
  const reapplyAt = reapplyTime(membership);
  return {
    marketplaceId: membership.marketplaceId,
    userId: membership.userId,
    role: membership.role,
    status: membership.status,
    note: membership.note,
    requestedAt: membership.requestedAt,
    decidedAt: membership.decidedAt,
    reapplyAt: reapplyAt && toIso(reapplyAt),
  };
}

export const presentMember = (row) => ({
  ...presentMembership(row),
  user: presentPerson(row.person),
});

/** To a non-member, a private marketplace is its name and area alone. */
export function presentMarketplace(row) {
  const membership = row.status ? presentMembership(row) : null;
  return {
    id: row.id,
    name: row.name,
    areaCentre: { lat: row.lat, lon: row.lon },
    areaName: row.areaName,
    radiusKm: row.radiusKm,
    visibility: row.visibility,
    membership,
    ...(row.distanceM != null && { distanceM: Math.round(row.distanceM) }),
    ...((row.visibility === 'open' || isMember(membership)) && {
      requiresApproval: row.requiresApproval,
      platformFeePct: row.platformFeePct,
      createdBy: row.createdBy,
      memberCount: row.memberCount,
    }),
    ...row.adminWork,
  };
}
