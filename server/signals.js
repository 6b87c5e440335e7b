/** Resolves with the name of the first SIGTERM or SIGINT. Later ones are ignored. */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
