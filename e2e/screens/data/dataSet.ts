import { type ApiUser, signInUser, updateAccount } from '../../../dev/stack/apiUser';
import { readTestSettings } from '../../../dev/stack/settings';
import type { AccountUpdate } from '../../../src/api/generated';
import type { RecordIds, StateName, UserRole } from '../support/scenario';

/** The users and records that the scenarios of one state display. */
export interface DataSet {
  loginNames: Record<UserRole, string>;
  ids: RecordIds;
}

/** Playwright passes the environment of the global setup to its workers. */
export function writeDataSets(dataSets: Record<StateName, DataSet>): void {
  process.env.SCREENSHOT_DATA_SETS = JSON.stringify(dataSets);
}

export function readDataSet(state: StateName): DataSet {
  return JSON.parse(String(process.env.SCREENSHOT_DATA_SETS))[state];
}

export function signInLogin(loginName: string): Promise<ApiUser> {
  return signInUser(readTestSettings(), loginName);
}

/** Creates a user whose login name is `handle`. */
export async function createNamedUser(handle: string, profile: AccountUpdate): Promise<ApiUser> {
  const user = await signInLogin(handle);
  await updateAccount(user, { ...profile, handle });
  return user;
}
