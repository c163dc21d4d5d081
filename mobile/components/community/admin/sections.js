import ClaimCard from './ClaimCard';
import ListingCard from './ListingCard';
import MemberCard from './MemberCard';
import PendingCard from './PendingCard';
import ReportCard from './ReportCard';

/** An admin's lists. `key` is an item's id field, and `waiting` the marketplace's count of work in it. */
export const SECTIONS = {
  pending: {
    icon: 'account-clock-outline',
    request: { list: 'members', status: 'pending' },
    key: 'userId',
    waiting: 'pendingCount',
    ItemCard: PendingCard,
  },
  reports: {
    icon: 'flag-outline',
    request: { list: 'reports' },
    key: 'id',
    waiting: 'openReportCount',
    ItemCard: ReportCard,
  },
  claims: {
    icon: 'car-off',
    request: { list: 'claims' },
    key: 'bookingId',
    waiting: 'openClaimCount',
    ItemCard: ClaimCard,
  },
  members: {
    icon: 'account-group-outline',
    request: { list: 'members', status: 'approved' },
    key: 'userId',
    ItemCard: MemberCard,
  },
  listings: { icon: 'parking', request: { list: 'listings' }, key: 'id', ItemCard: ListingCard },
};

/** How much waits for the viewer in a marketplace; nothing where they are not an admin. */
export const workIn = (marketplace) =>
  Object.values(SECTIONS).reduce((sum, { waiting }) => sum + (marketplace[waiting] ?? 0), 0);
