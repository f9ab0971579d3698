import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconButton } from '../../../components/IconButton';
import { StatRow } from '../../../components/StatRow';
import { useIsWindowNarrow } from '../../../components/useIsWindowNarrow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectAccount } from '../../account/accountSlice';
import { refreshAccount } from '../../account/accountThunks';
import { ProfileTimeline } from '../../timeline/components/ProfileTimeline';
import { TrainerProfileButton } from '../../trainer/components/TrainerProfileButton';
import { useFollowStats } from '../hooks/useFollowStats';
import { useGetCachedFollowCountsQuery, useGetUserProfileQuery } from '../profileEndpoints';
import { createCountStat } from '../profileStats';
import { selectSessionCount } from '../selectors';
import { ProfileHeader } from './ProfileHeader';
import { ProfilePosts } from './ProfilePosts';
import { ProfileTabs } from './ProfileTabs';
import { ProfileWorkouts } from './ProfileWorkouts';
import { ShareProfileButton } from './ShareProfileButton';

/** Below this window width, the label "Edit profile" would wrap. */
const COMPACT_WINDOW_WIDTH = 360;

const TABS = [
  { label: 'Posts', List: ProfilePosts },
  { label: 'Workouts', List: ProfileWorkouts },
  { label: 'Timeline', List: ProfileTimeline },
] as const;

/** The viewer's profile. Its header works offline. */
export function OwnProfile(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isCompact = useIsWindowNarrow(COMPACT_WINDOW_WIDTH);
  const account = useAppSelector(selectAccount);
  const sessionCount = useAppSelector(selectSessionCount);
  const { data: profile, isError, refetch } = useGetUserProfileQuery(account.id);
  const { data: cachedCounts } = useGetCachedFollowCountsQuery();
  const followStats = useFollowStats(account.id, profile ?? cachedCounts);
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <ProfileTabs
      userId={account.id}
      tabs={TABS}
      refreshHeader={() => Promise.all([dispatch(refreshAccount()), refetch().unwrap()])}
    >
      <ProfileHeader
        user={account}
        trainerBio={account.trainerBio}
        action={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ConnectionBanner
        hasFailedRequest={isError}
        detail="Your follower counts will update later."
      />
      <StatRow stats={[createCountStat(sessionCount, 'Session', 'Sessions'), ...followStats]} />
      <View style={styles.buttons}>
        <Button
          label={isCompact ? 'Edit' : 'Edit profile'}
          aria-label="Edit profile"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
        <TrainerProfileButton style={styles.button} />
        <ShareProfileButton user={account} />
      </View>
    </ProfileTabs>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
