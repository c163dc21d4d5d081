export const otherRole = ({ role }) => (role === 'driver' ? 'owner' : 'driver');
export const otherParty = (booking) => booking[otherRole(booking)];
