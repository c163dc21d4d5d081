export const isUniqueViolation = (error) => error.code === '23505';

/** A newer server's migration has changed the columns that a prepared statement gives. */
export const isOutdatedStatement = (error) =>
  error.code === '0A000' && error.routine === 'RevalidateCachedQuery';

// Connection failures, deadlocks, lack of resources and shutdowns: the same request may work later.
const PASSING_CODE =
  /^(08|40|53|57)|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
const PASSING_MESSAGE = /^Connection terminated|trying to connect$|is not queryable$/;

export const isPassingFailure = (error) =>
  isOutdatedStatement(error) ||
  PASSING_CODE.test(error.code) ||
  PASSING_MESSAGE.test(error.message);
