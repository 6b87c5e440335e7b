/**
 * @typedef {object} Clock The only source of the current time; SQL receives it as a parameter.
 * @property {() => Date} now
 */

/** @type {Clock} */
export const systemClock = { now: () => new Date() };
