import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and only the original changes the zone of `Date`.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the device's IANA time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}
