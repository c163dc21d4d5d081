import { invalid } from '../../domain/refusal.js';
import { createCredentials } from './credentials.js';
import { createOauth } from './oauth.js';
import { createPasswordReset } from './passwordReset.js';
import { profileRoutes } from './profile.js';
import { bearerToken, createSessions } from './sessions.js';
import { signInRoutes } from './signInRoutes.js';
import { tokenRoutes } from './tokenRoutes.js';
import { vehicleRoutes } from './vehicles.js';

/** Others need a name and a phone number for whomever they deal with. */
export function requireProfile(user) {
  if (!user.hasProfile) throw invalid({ profile: 'required' });
}

export function createAccounts(services) {
  const sessions = createSessions(services);
  const credentials = createCredentials(services);
  const oauth = createOauth(services, sessions);
  const passwordReset = createPasswordReset(services, sessions);
  const parts = { ...services, sessions, credentials, oauth, passwordReset };
  return {
    open: [signInRoutes(parts), tokenRoutes(parts)],
    api: [profileRoutes(services), vehicleRoutes(services)],
    sessions,
    createUser: credentials.createUser,
    resetLinkFor: passwordReset.linkFor,
    async authenticate(req, res, next) {
      req.user = await sessions.userOf(bearerToken(req));
      next();
    },
  };
}
