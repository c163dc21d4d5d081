/** A page stays light unless it asks to follow the system. */
export function keepLight() {}
