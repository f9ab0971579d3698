import type { FollowState, UserListEntry } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { activityApi } from '../activity/activityEndpoints';
import { profileApi, type UserListSource } from './profileEndpoints';

/** Sets the viewer's relation to `userId` in the cached profile, user lists and activity list. */
export function storeFollowState(userId: string, followState: FollowState): AppThunk<void> {
  function updateEntry(entry: UserListEntry | null): void {
    if (entry?.user.id === userId) {
      entry.followerCount +=
        Number(followState === 'following') - Number(entry.followState === 'following');
      entry.followState = followState;
    }
  }

  return (dispatch, getState) => {
    dispatch(profileApi.util.updateQueryData('getUserProfile', userId, updateEntry));
    for (const source of profileApi.util.selectCachedArgsForQuery(getState(), 'listUsers')) {
      dispatch(
        profileApi.util.updateQueryData('listUsers', source, ({ pages }) =>
          pages.flatMap((page) => page.users).forEach(updateEntry),
        ),
      );
    }
    dispatch(
      activityApi.util.updateQueryData('listActivities', undefined, ({ pages }) => {
        for (const activity of pages.flatMap((page) => page.activities)) {
          if (activity.actor.id === userId) {
            activity.followState = followState;
          }
        }
      }),
    );
  };
}

export function removeListedUser(source: UserListSource, userId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      profileApi.util.updateQueryData('listUsers', source, ({ pages }) => {
        for (const page of pages) {
          page.users = page.users.filter(({ user }) => user.id !== userId);
        }
      }),
    );
  };
}

/** Removes the request of `userId`. Its activity becomes a follow if `isAccepted` is true. */
export function storeRequestAnswer(userId: string, isAccepted: boolean): AppThunk<void> {
  return (dispatch) => {
    dispatch(removeListedUser({ kind: 'follow_requests' }, userId));
    dispatch(
      activityApi.util.updateQueryData('listActivities', undefined, ({ pages }) => {
        for (const page of pages) {
          page.activities = page.activities.flatMap((activity) => {
            if (activity.kind !== 'follow_request' || activity.actor.id !== userId) {
              return [activity];
            }
            return isAccepted ? [{ ...activity, kind: 'follow' }] : [];
          });
        }
      }),
    );
  };
}
