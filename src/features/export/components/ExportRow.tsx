import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';

export function ExportRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="share-outline"
      label="Export"
      description="Save a copy as CSV or JSON"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
