import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconLabel } from '../../../components/IconLabel';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatCalendarDate, toCalendarDate } from '../../../domain/dates';
import { useToday } from '../../../services/useToday';
import { ProfileHeader } from '../../profile/components/ProfileHeader';
import { ProfileSkeleton } from '../../profile/components/ProfileSkeleton';
import { TrainerAccessList } from '../components/link/TrainerAccessList';
import { QueryFallback } from '../components/QueryFallback';
import { useEndLink } from '../hooks/useEndLink';
import { useGetOwnTrainerQuery } from '../linkEndpoints';

export function OwnTrainerScreen(): ReactElement {
  return (
    <Screen glow="accent">
      <ScreenHeader title="Your trainer" />
      <OwnTrainerContent />
    </Screen>
  );
}

function OwnTrainerContent(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const query = useGetOwnTrainerQuery();
  const [endLink, isEnding] = useEndLink('client');
  const link = query.currentData?.link;

  if (link === undefined) {
    return <QueryFallback query={query} subject="your trainer" skeleton={<ProfileSkeleton />} />;
  }
  if (link === null) {
    return (
      <EmptyState
        illustration="trainer"
        title="You have no trainer"
        message="With a trainer’s invite code, you get their workouts and feedback in Knurl."
        action={{ label: 'Join a trainer', onPress: () => navigation.navigate('JoinTrainer') }}
      />
    );
  }

  const { user, bio } = link.trainer;
  const joinDate = formatCalendarDate(toCalendarDate(new Date(link.joinedAt)), today);
  return (
    <>
      <ConnectionBanner isPinned hasFailedRequest={query.isError} />
      <FormScrollView>
        <ProfileHeader user={user} trainerBio={bio} />
        <IconLabel icon="link" variant="label" label={`Your trainer since ${joinDate}`} />
        <TrainerAccessList />
      </FormScrollView>
      <ScreenFooter direction="row">
        <Button
          label="View profile"
          variant="secondary"
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
          style={styles.action}
        />
        <Button
          label="End link"
          variant="destructive"
          isLoading={isEnding}
          onPress={() => endLink(link.id, user)}
          style={styles.action}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
