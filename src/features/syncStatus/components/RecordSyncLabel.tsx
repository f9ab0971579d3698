import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SyncStateLabel } from '../../../components/SyncStateLabel';
import { useAppSelector } from '../../../store/hooks';
import type { RecordKind } from '../../../sync/localRecord';
import { selectSyncState } from '../../../sync/selectors';

interface RecordSyncLabelProps {
  kind: RecordKind;
  id: string;
}

/** Labels a pending, failed or conflicting record, and opens the Sync screen when pressed. */
export function RecordSyncLabel({ kind, id }: RecordSyncLabelProps): ReactElement | null {
  const navigation = useNavigation();
  const syncState = useAppSelector((state) => selectSyncState(state, kind, id));
  if (syncState === 'synced') {
    return null;
  }
  return <SyncStateLabel state={syncState} onPress={() => navigation.navigate('SyncStatus')} />;
}
