/** Follows real time until it is stopped at an instant. */
export function createDemoClock() {
  let stoppedAt = null;
  return {
    now: () => new Date(stoppedAt ?? Date.now()),
    stopAt: (instant) => (stoppedAt = +instant),
    resume: () => (stoppedAt = null),
  };
}
