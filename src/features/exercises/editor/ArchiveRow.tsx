import type { ReactElement } from 'react';

import type { Exercise } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { saveRecord } from '../../../sync/editRecords';

interface ArchiveRowProps {
  exercise: Exercise;
}

/** Archives or restores the stored exercise at once, and leaves the form's edits unsaved. */
export function ArchiveRow({ exercise }: ArchiveRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { archived } = exercise;
  const [toggleArchived] = useAsyncAction(() =>
    dispatch(saveRecord({ kind: 'exercise', data: { ...exercise, archived: !archived } })),
  );
  return (
    <SettingsCard footer="An archived exercise isn’t offered when you add exercises. It stays in your workouts and history.">
      <SettingsRow
        label={archived ? 'Archived' : 'No longer do it?'}
        trailing={
          <Button
            label={archived ? 'Restore' : 'Archive'}
            icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
            variant="secondary"
            size="small"
            onPress={toggleArchived}
          />
        }
      />
    </SettingsCard>
  );
}
