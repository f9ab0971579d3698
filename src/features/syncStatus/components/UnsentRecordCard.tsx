import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import type { LocalRecord } from '../../../sync/localRecord';
import { discardRejectedRecord, retryRejectedRecord } from '../../../sync/rejectedRecords';
import { useRecordEditor } from '../hooks/useRecordEditor';
import { describeRecord, describeRejection } from '../recordText';
import { RecordCard } from './RecordCard';

interface UnsentRecordCardProps {
  record: LocalRecord;
}

export function UnsentRecordCard({ record }: UnsentRecordCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const openEditor = useRecordEditor(record);

  const [retryRecord] = useAsyncAction(() => dispatch(retryRejectedRecord(record)));
  const [discardRecord] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard your changes to “${describeRecord(record, new Date()).title}”?`,
      message: 'It goes back to the last synced version. If it never synced, it is deleted.',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(discardRejectedRecord(record))) === 'exercise_in_use') {
      showToast({ message: 'Your workouts or sessions use this exercise. Edit it instead.' });
    }
  });

  if (record.error === null) {
    return <RecordCard record={record} syncState="pending" />;
  }
  return (
    <RecordCard
      record={record}
      syncState={record.syncState === 'failed' ? 'failed' : 'pending'}
      buttons={
        <>
          {openEditor && <Button label="Edit" size="small" onPress={openEditor} />}
          <Button label="Retry" variant="secondary" size="small" onPress={retryRecord} />
          <Button label="Discard" variant="destructive" size="small" onPress={discardRecord} />
        </>
      }
    >
      <AppText variant="label">{describeRejection(record.error)}</AppText>
    </RecordCard>
  );
}
