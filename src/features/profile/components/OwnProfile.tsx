import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { StatRow } from '../../../components/StatRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { selectAccount } from '../../account/accountSlice';
import { refreshAccount } from '../../account/accountThunks';
import { useGetUserProfileQuery } from '../profileEndpoints';
import { createCountStat, createFollowStats } from '../profileStats';
import { selectSessionCount } from '../selectors';
import { ProfileHeader } from './ProfileHeader';
import { ProfileLayout } from './ProfileLayout';

/** The viewer's profile. Only the follow counts need a connection. */
export function OwnProfile(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const sessionCount = useAppSelector(selectSessionCount);
  const isOnline = useAppSelector(selectIsOnline);
  const { data: profile, isError, refetch } = useGetUserProfileQuery(account.id);
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <ProfileLayout onRefresh={() => Promise.all([dispatch(refreshAccount()), refetch().unwrap()])}>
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
      {(!isOnline || isError) && (
        <OfflineBanner message="Can’t reach Knurl. Your follower counts will update later." />
      )}
      <StatRow
        stats={[
          createCountStat(sessionCount, 'Session', 'Sessions'),
          ...createFollowStats(profile),
        ]}
      />
      <Button
        label="Edit profile"
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </ProfileLayout>
  );
}
