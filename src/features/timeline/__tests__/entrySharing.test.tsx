import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SyncRecord, TimelineParts } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { selectBodyEntries } from '../../../sync/selectors';
import { buildPost } from '../../../testing/recordBuilders';
import { selectEntryPosts } from '../selectors';
import { buildEntryRecord, pressText, renderTimeline, selectEntryAction } from './helpers';

const PHOTO_ONLY: TimelineParts = { photo: true, weight: false, note: false };
const WEIGHT_ONLY: TimelineParts = { photo: false, weight: true, note: false };
const PRIVATE_ENTRY = buildEntryRecord({ weightKg: 81.6, photoMediaId: 'photo-1', note: 'Fasted' });
const SHARED_ENTRY = buildEntryRecord({ ...PRIVATE_ENTRY.data, shared: true });

function buildPostRecord(timelineParts: TimelineParts): SyncRecord {
  const data = buildPost({ type: 'timeline', refId: PRIVATE_ENTRY.data.id, timelineParts });
  return { kind: 'post', data };
}

function listPostedParts(store: UserStore) {
  return selectEntryPosts(store.getState(), PRIVATE_ENTRY.data.id).map(
    (post) => post.timelineParts,
  );
}

async function postWeight() {
  await selectEntryAction('Share to Feed');
  fireEvent.press(screen.getByLabelText('Weight'));
  await pressText('Post');
  await screen.findByText(/^(Added to your Feed|Your post will go out)/);
}

test('Post is disabled until a part is switched on', async () => {
  await renderTimeline([PRIVATE_ENTRY]);

  await selectEntryAction('Share to Feed');

  expect(screen.getByLabelText('Post')).toBeDisabled();
});

test('a part that the entry lacks has no switch', async () => {
  await renderTimeline([buildEntryRecord({ photoMediaId: null })]);

  await selectEntryAction('Share to Feed');

  expect(screen.queryByLabelText('Photo')).not.toBeOnTheScreen();
});

test('the preview shows only the parts that are switched on', async () => {
  await renderTimeline([PRIVATE_ENTRY]);
  await selectEntryAction('Share to Feed');

  fireEvent.press(screen.getByLabelText('Note'));

  expect(screen.getByLabelText('Post preview')).toHaveTextContent(/5 JanuaryFasted$/);
});

test('posting marks the entry as shared', async () => {
  const { store } = await renderTimeline([PRIVATE_ENTRY]);

  await postWeight();

  expect(selectBodyEntries(store.getState())).toMatchObject([{ shared: true }]);
});

test.each([
  ['Photo shared', [buildPostRecord(PHOTO_ONLY)]],
  ['Shared without the photo', [buildPostRecord(WEIGHT_ONLY)]],
  ['Photo private', []],
])('the posts of a shared entry give it the label %p', async (expectedLabel, posts) => {
  await renderTimeline([SHARED_ENTRY, ...posts]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

describe('after unsharing offline', () => {
  let store: UserStore;

  beforeEach(async () => {
    const result = await renderTimeline([SHARED_ENTRY, buildPostRecord(PHOTO_ONLY)]);
    store = result.store;
    act(() => result.services.network.setOnline(false));
    await selectEntryAction('Stop sharing');
    await pressText('Remove post');
    await screen.findByText('Your post will be removed when you’re back online.');
  });

  test('the entry is not marked as shared', () => {
    expect(selectBodyEntries(store.getState())).toMatchObject([{ shared: false }]);
  });

  test('the post is deleted', () => {
    expect(listPostedParts(store)).toEqual([]);
  });

  test('sharing again does not restore the earlier post', async () => {
    await postWeight();

    expect(listPostedParts(store)).toEqual([WEIGHT_ONLY]);
  });
});

test('sharing deletes a post that was hidden but not deleted', async () => {
  const { store } = await renderTimeline([PRIVATE_ENTRY, buildPostRecord(PHOTO_ONLY)]);

  await postWeight();

  expect(listPostedParts(store)).toEqual([WEIGHT_ONLY]);
});
