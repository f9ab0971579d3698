import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="trash-outline"
      label="Delete account"
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
