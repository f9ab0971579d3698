import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncSummary } from '../selectors';

export function SyncStatusRow(): ReactElement {
  const navigation = useNavigation();
  const summary = useAppSelector(selectSyncSummary);
  return (
    <SettingsRow
      icon="sync-outline"
      label="Sync"
      description={summary}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
