import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/fakeServices';
import type { BodyEntry, SyncRecord } from '../../../api/generated';
import { buildBodyEntry } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { createFixedDateServices } from '../../../testing/sessionHistory';

/** The entry is dated 5 January 2027 unless `overrides` has a date. */
export function buildEntryRecord(overrides: Partial<BodyEntry> = {}) {
  return {
    kind: 'body_entry' as const,
    data: buildBodyEntry({ date: '2027-01-05', ...overrides }),
  };
}

export async function renderTimeline(
  records: SyncRecord[] = [],
  services: FakeServices = createFixedDateServices(),
) {
  const result = await renderScreen('Tabs', { screen: 'Profile' }, { services, records });
  await pressText('Timeline');
  return result;
}

export async function pressText(text: string) {
  const element = await screen.findByText(text);
  // The handler's promise is not awaited, because it can be waiting for a dialog.
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function selectEntryAction(label: string) {
  fireEvent.press(await screen.findByLabelText('Options for 5 January'));
  await pressText(label);
}
