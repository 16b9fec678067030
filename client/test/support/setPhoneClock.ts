// prettier-ignore
const ALL_BUT_THE_DATE = [
  "hrtime", "nextTick", "performance", "queueMicrotask", "requestAnimationFrame",
  "cancelAnimationFrame", "requestIdleCallback", "cancelIdleCallback", "setImmediate",
  "clearImmediate", "setInterval", "clearInterval", "setTimeout", "clearTimeout",
];

/** Starts the phone's clock at a moment, until the test ends. Timers stay real. */
export function setPhoneClock(moment) {
  const now = new Date(moment).getTime();
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: ALL_BUT_THE_DATE });
}
