import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Activity } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { useMarkActivitiesReadMutation } from '../activityEndpoints';

/**
 * Marks `activities` (newest first) as read while the screen is focused. Returns the number of
 * leading activities that are new, which includes those marked as read since the screen opened.
 */
export function useNewActivityCount(activities: readonly Activity[]): number {
  const isOnline = useAppSelector(selectIsOnline);
  const [markActivitiesRead] = useMarkActivitiesReadMutation();
  const [oldestNewTime, setOldestNewTime] = useState<string | null>(null);

  const unreadTimes = activities.filter(({ isRead }) => !isRead).map(({ createdAt }) => createdAt);
  const newestUnreadTime = unreadTimes[0];
  const oldestUnreadTime = unreadTimes.at(-1);
  if (oldestUnreadTime && (oldestNewTime === null || oldestUnreadTime < oldestNewTime)) {
    setOldestNewTime(oldestUnreadTime);
  }

  // After a failure the activities stay unread, and the next focus or reconnection repeats the call.
  useFocusEffect(
    useCallback(() => {
      if (isOnline && newestUnreadTime !== undefined) {
        void markActivitiesRead({ newestCreatedAt: newestUnreadTime });
      }
    }, [isOnline, markActivitiesRead, newestUnreadTime]),
  );

  return oldestNewTime === null
    ? 0
    : activities.filter(({ createdAt }) => createdAt >= oldestNewTime).length;
}
