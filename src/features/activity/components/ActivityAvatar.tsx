import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Activity, ActivityKind } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { Icon, type IconName } from '../../../components/Icon';
import { colors, radii, sizes, spacing, type Tone, toneColors } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';

const KIND_BADGES: Record<ActivityKind, { icon: IconName; tone: Tone }> = {
  follow: { icon: 'person', tone: 'accent' },
  follow_request: { icon: 'person-add', tone: 'accent' },
  follow_accepted: { icon: 'checkmark', tone: 'accent' },
  like: { icon: 'heart', tone: 'accent' },
  comment: { icon: 'chatbubble', tone: 'primary' },
  save: { icon: 'bookmark', tone: 'volume' },
  workout_assigned: { icon: 'barbell', tone: 'gain' },
  assignment_updated: { icon: 'pencil', tone: 'gain' },
  assignment_withdrawn: { icon: 'arrow-undo', tone: 'streak' },
  assignment_conflict: { icon: 'git-compare', tone: 'streak' },
  feedback: { icon: 'chatbubble-ellipses', tone: 'gain' },
  trainer_link_started: { icon: 'link', tone: 'gain' },
  trainer_link_ended: { icon: 'close', tone: 'streak' },
};

interface ActivityAvatarProps {
  activity: Activity;
}

/** The actor's avatar with a badge for the activity's kind. It opens the actor's profile. */
export function ActivityAvatar({ activity: { actor, kind } }: ActivityAvatarProps): ReactElement {
  const navigation = useNavigation();
  const { icon, tone } = KIND_BADGES[kind];
  return (
    <AppPressable
      role="link"
      aria-label={`Profile of ${actor.displayName}`}
      onPress={() => navigation.navigate('UserProfile', { userId: actor.id })}
    >
      <UserAvatar user={actor} size={sizes.touchTarget} />
      <View style={[styles.badge, { backgroundColor: toneColors[tone] }]}>
        <Icon name={icon} tone="inverse" size={sizes.icon / 2} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
