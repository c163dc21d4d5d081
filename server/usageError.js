/** A fault in settings or arguments. A command prints its message alone, without a stack. */
export class UsageError extends Error {}
