import type { Page } from '@playwright/test';

import { type ApiUser, requireSuccess } from '../../dev/stack/apiUser';
import type { Session } from '../../src/api/generated';

/** Opens Settings from any tab and taps the row whose label starts with `label`. */
export async function openSettingsRow(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).tap();
}

export async function pickImportFile(page: Page, content: string | Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).tap(),
  ]);
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await fileChooser.setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer });
}

/** Returns the sessions of `user` that the server has, without tombstones. */
export async function listServerSessions(user: ApiUser, cursor: number = 0): Promise<Session[]> {
  const page = await requireSuccess(user.api.GET('/sync', { params: { query: { cursor } } }));
  const sessions = page.records.flatMap(({ record }) =>
    record.kind === 'session' && !record.data.deleted ? [record.data] : [],
  );
  return page.hasMore ? [...sessions, ...(await listServerSessions(user, page.cursor))] : sessions;
}
