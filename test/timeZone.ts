/** Each test starts in UTC. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
