const INTERVAL_MS = 1000;

/**
 * Applies every timed change. A job is `async (now) => count`: it handles a batch of rows that
 * are due, claimed with FOR UPDATE SKIP LOCKED so that any number of servers can run it.
 */
export function createSweep({ clock, log }) {
  const jobs = [];
  let timer;
  let stopped = false;
  let handled = 0;

  // Each job has its own queue, so one that waits for Stripe never delays a hold's expiry.
  function runJob(job) {
    job.waiting ??= job.running.then(async () => {
      job.waiting = undefined;
      try {
        for (let count; !stopped && (count = await job.work(clock.now()));) handled += count;
      } catch (error) {
        log.error({ err: error, job: job.name }, 'a timed job failed');
      }
    });
    job.running = job.waiting;
    return job.running;
  }

  /** Starts on whatever is due, without waiting for it. */
  const nudge = () => jobs.forEach(runJob);

  return {
    nudge,
    add: (name, work) => jobs.push({ name, work, running: Promise.resolve() }),
    /** Resolves when nothing is due any more, the work that one job makes for another included. */
    async settle() {
      // The timer's rounds count too: they can make work for a job that this pass has gone by.
      let before;
      do {
        before = handled;
        for (const job of jobs) await runJob(job);
      } while (handled > before);
    },
    start() {
      timer = setInterval(nudge, INTERVAL_MS).unref();
    },
    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all(jobs.map((job) => job.running));
    },
  };
}
