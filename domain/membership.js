import { WEEK, toMs } from './time.js';

export const MEMBERSHIP_STATUSES = ['pending', 'approved', 'rejected', 'removed'];

const DECISIONS = { pending: ['approved', 'rejected'], approved: ['removed'] };

/** Whether an admin may take a membership from one status to the other. */
export const canDecide = (from, to) => from === to || Boolean(DECISIONS[from]?.includes(to));

export const isMember = (membership) => membership?.status === 'approved';
export const isOutside = (membership) => !['approved', 'pending'].includes(membership?.status);
export const isAdmin = (membership) => isMember(membership) && membership.role === 'admin';

/** When someone who was rejected or removed may apply again; null for everyone else. */
export const reapplyTime = ({ status, decidedAt }) =>
  ['rejected', 'removed'].includes(status) ? toMs(decidedAt) + WEEK : null;
