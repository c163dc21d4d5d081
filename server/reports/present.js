import { presentPerson } from '../accounts/present.js';
import { presentListing } from '../spaces/present.js';

/** A report as its own reporter sees it. */
export const presentOwnReport = (report) => ({
  id: report.id,
  reporterId: report.reporterId,
  marketplaceId: report.marketplaceId,
  targetType: report.targetType,
  targetId: report.targetId,
  reason: report.reason,
  text: report.text,
  status: report.status,
  createdAt: report.createdAt,
});

/** Admins are the subject's neighbours, so they are not told who reported. */
export function presentForAdmin(row) {
  const { reporterId, ...report } = presentOwnReport(row);
  return { ...report, subject: presentPerson(row.subject), space: row.space, message: row.message };
}

export const presentClaim = (row) => ({
  bookingId: row.bookingId,
  text: row.text,
  objection: row.objection,
  createdAt: row.createdAt,
  decideBy: row.decideBy,
  spaceTitle: row.spaceTitle,
  start: row.startAt,
  end: row.endAt,
  rentOre: row.rentOre,
  totalOre: row.totalOre,
  driver: presentPerson(row.driver),
  owner: presentPerson(row.owner),
});

export const presentOwnedListing = (row) => ({
  ...presentListing(row),
  owner: presentPerson(row.owner),
  isListed: row.hiddenReason === null,
});
