import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';
import { useGetActivityCountsQuery } from '../../activity/activityEndpoints';

/** The server caps the count at 100. */
const MAX_EXACT_COUNT = 99;

export function FollowRequestsRow(): ReactElement {
  const navigation = useNavigation();
  const requestCount = useGetActivityCountsQuery().data?.followRequestCount ?? 0;
  const countText = requestCount > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(requestCount);
  return (
    <SettingsRow
      icon="person-add-outline"
      label="Follow requests"
      value={requestCount > 0 ? countText : undefined}
      onPress={() => navigation.navigate('FollowRequests')}
    />
  );
}
