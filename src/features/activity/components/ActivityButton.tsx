import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useGetActivityCountsQuery } from '../activityEndpoints';

export function ActivityButton(): ReactElement {
  const navigation = useNavigation();
  const { data: counts } = useGetActivityCountsQuery();
  return (
    <IconButton
      icon="notifications-outline"
      label="Activity"
      badgeCount={counts?.unreadCount}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
