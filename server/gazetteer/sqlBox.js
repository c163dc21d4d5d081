/** Bounds as PostgreSQL reads a `box`. */
export const sqlBox = ({ south, west, north, east }) => `(${west},${south}),(${east},${north})`;
