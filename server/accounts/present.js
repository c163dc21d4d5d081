/** A user as they see themselves. */
export const presentSelf = (user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  phone: user.phone,
  language: user.language,
  stripeCustomerId: user.stripeCustomerId,
  stripeAccountId: user.stripeAccountId,
  payoutsEnabled: user.payoutsEnabled,
  createdAt: user.createdAt,
  deleted: user.deleted,
});

const DELETED_NAME = { nb: 'Slettet bruker', en: 'Deleted user' };

/** A user as others see them. The app words `deleted` in its own language. */
export const presentPerson = ({ id, displayName, deleted }, language = 'nb') =>
  deleted ? { id, displayName: DELETED_NAME[language], deleted } : { id, displayName };

/** SQL for what `presentPerson` needs, from a `users` row under this alias. */
export const personJson = (alias) =>
  `json_build_object('id', ${alias}.id, 'displayName', ${alias}.display_name, 'deleted', ${alias}.deleted)`;
