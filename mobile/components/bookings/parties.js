export const otherRole = ({ role }) => (role === 'driver' ? 'owner' : 'driver');
export const otherParty = (booking) => booking[otherRole(booking)];

/** False once either party has blocked the other or deleted their account. */
export const canStillMeet = ({ actions }) => actions.includes('message');

/** A booking's or receipt's space. Its title and address go with its owner's account. */
export const spaceOf = ({ space, owner }, t) =>
  owner.deleted
    ? { ...space, title: t('explore.space.title'), address: t('bookings.addressErased') }
    : space;
