import type { ReactElement } from 'react';

import type { SyncConflict } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import type { LocalRecord } from '../../../sync/localRecord';
import { selectOpenConflicts, selectUnsentRecords } from '../../../sync/selectors';
import { selectHistoryStatus, selectSyncStatus } from '../../../sync/syncSlice';
import { UploadCard } from '../../media/components/UploadCard';
import { selectUnsentUploads } from '../../media/queue/selectors';
import type { Upload } from '../../media/queue/upload';
import { ConflictCard } from '../components/ConflictCard';
import { HistoryErrorState } from '../components/HistoryErrorState';
import { UnsentRecordCard } from '../components/UnsentRecordCard';
import { useManualSync } from '../hooks/useManualSync';

type SyncItem = SyncConflict | LocalRecord | Upload;

export function SyncStatusScreen(): ReactElement {
  const { startSync, isSyncing } = useManualSync();
  return (
    <Screen>
      <ScreenHeader
        title="Sync"
        actions={
          <Button label="Sync now" size="medium" isLoading={isSyncing} onPress={startSync} />
        }
      />
      <SyncRecordList />
    </Screen>
  );
}

function SyncRecordList(): ReactElement {
  const historyStatus = useAppSelector(selectHistoryStatus);
  const conflicts = useAppSelector(selectOpenConflicts);
  const unsentRecords = useAppSelector(selectUnsentRecords);
  const uploads = useAppSelector(selectUnsentUploads);
  const hasSyncFailed = useAppSelector(selectSyncStatus) === 'failed';
  const { startSync, isSyncing } = useManualSync();

  if (historyStatus === 'loading') {
    return <ListSkeleton />;
  }
  if (historyStatus === 'failed') {
    return <HistoryErrorState />;
  }

  const rejectedRecords = unsentRecords.filter(({ error }) => error !== null);
  const waitingRecords = unsentRecords.filter(({ error }) => error === null);
  return (
    <PagedList<SyncItem>
      data={[...conflicts, ...rejectedRecords, ...uploads, ...waitingRecords]}
      keyExtractor={(item) => ('data' in item ? item.data.id : item.id)}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={
        <ConnectionBanner
          detail="Your changes are safe on this phone and sync when you’re back online."
          hasFailedRequest={hasSyncFailed}
        />
      }
      emptyState={
        <EmptyState
          illustration="sync"
          title="Everything is synced"
          message="Your workouts and sessions are safe in your account."
        />
      }
      isRefreshing={isSyncing}
      onRefresh={startSync}
    />
  );
}

function renderCard(item: SyncItem): ReactElement {
  if ('record' in item) {
    return <ConflictCard conflict={item} />;
  }
  return 'data' in item ? <UnsentRecordCard record={item} /> : <UploadCard upload={item} />;
}
