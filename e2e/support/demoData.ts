import { loadDemoData } from '../../dev/demo/loadDemoData';
import { signInUser, type ApiUser } from '../../dev/stack/apiUser';
import { readTestSettings } from '../../dev/stack/settings';

/** Loads the demo data once per run, and signs in one of its lifters, whom all tests share. */
export async function signInDemoUser(loginName: string): Promise<ApiUser> {
  const settings = readTestSettings();
  await loadDemoData(settings);
  return signInUser(settings, loginName);
}
