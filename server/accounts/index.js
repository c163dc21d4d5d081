import { invalid } from '../../domain/refusal.js';
import { insertRow } from '../db/columns.js';
import { profileRoutes } from './profile.js';
import { bearerToken, createSessions } from './sessions.js';
import { vehicleRoutes } from './vehicles.js';

/** Others need a name and a phone number for whomever they deal with. */
export function requireProfile(user) {
  if (!user.hasProfile) throw invalid({ profile: 'required' });
}

export function createAccounts(services) {
  const { db, clock } = services;
  const sessions = createSessions(services);
  return {
    api: [profileRoutes(services), vehicleRoutes(services)],
    sessions,
    createUser: (fields) => insertRow(db, 'users', { ...fields, createdAt: clock.now() }),
    async authenticate(req, res, next) {
      req.user = await sessions.userOf(bearerToken(req));
      next();
    },
  };
}
