/** A Clock that runs at real speed, `state.offsetMs` ahead of real time. */
export function createAdjustableClock(state = {}) {
  state.offsetMs ??= 0;
  return {
    now: () => new Date(Date.now() + state.offsetMs),
    advance(seconds) {
      state.offsetMs += seconds * 1000;
    },
  };
}
