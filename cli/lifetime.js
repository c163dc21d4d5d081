const GIVE_UP_MS = 25_000;

/** Resolves on Ctrl-C or SIGTERM. npm repeats a signal, so a second one does not hurry the stop. */
export async function stopSignal() {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => {
    console.error('Gave up waiting for work under way. It resumes at the next start.');
    process.exit(1);
  }, GIVE_UP_MS).unref();
}
