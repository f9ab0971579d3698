import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';

export function ImportRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="download-outline"
      label="Import"
      description="From Strong, Hevy or FitNotes"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
