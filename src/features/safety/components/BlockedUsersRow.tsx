import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';

export function BlockedUsersRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="ban-outline"
      label="Blocked people"
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
