import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { IconLabel } from '../../../components/IconLabel';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '../../../domain/dates';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import { PhotoField } from '../../media/components/PhotoField';
import { selectIsPickingMedia } from '../../media/queue/uploadsSlice';
import { WeightField } from '../components/WeightField';
import { formatEntryWeight } from '../entryText';
import { useEntryForm } from '../hooks/useEntryForm';
import { selectIsEntryShared, selectIsPhotoShared, selectWeightEntries } from '../selectors';

const PRIVATE_PHOTO_HINT = 'Only you can see it until you share it.';
const SHARED_PHOTO_HINT = 'The photo you save here shows in your post.';

export function BodyEntryEditorScreen({ route }: RootScreenProps<'BodyEntryEditor'>): ReactElement {
  const { generateId } = useServices();
  const [entryId] = useState(() => route.params.entryId ?? generateId());
  const isNew = route.params.entryId === undefined;
  const today = useToday();
  const { control, saveEntry, isSaving } = useEntryForm(entryId);
  const isPickingMedia = useAppSelector(selectIsPickingMedia);
  const isShared = useAppSelector((state) => selectIsEntryShared(state, entryId));
  const isPhotoShared = useAppSelector((state) => selectIsPhotoShared(state, entryId));
  const unit = useAppSelector(selectWeightUnit);
  const latestEntry = useAppSelector(selectWeightEntries).find(({ id }) => id !== entryId);
  const weightHint =
    isNew && latestEntry
      ? `Last: ${formatEntryWeight(latestEntry, unit)} on ${formatCalendarDate(latestEntry.date, today)}`
      : undefined;

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={isNew ? 'New entry' : 'Edit entry'}
        actions={
          <Button
            label="Save"
            size="medium"
            isLoading={isSaving}
            isDisabled={isPickingMedia}
            onPress={saveEntry}
          />
        }
      />
      <FormScrollView>
        {isShared && (
          <IconLabel
            icon="people"
            label="Changes to what you shared also show in your post."
            tone="accent"
          />
        )}
        <SettingsCard>
          <WeightField control={control} hint={weightHint} autoFocus={isNew} />
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DateTimeField
                label="Date"
                mode="date"
                value={parseCalendarDate(field.value)}
                maximumDate={today}
                error={fieldState.error?.message}
                onChange={(date) => field.onChange(toCalendarDate(date))}
              />
            )}
          />
        </SettingsCard>
        <Controller
          control={control}
          name="photoMediaId"
          render={({ field }) => (
            <PhotoField
              mediaId={field.value}
              hint={isPhotoShared ? SHARED_PHOTO_HINT : PRIVATE_PHOTO_HINT}
              previewAspectRatio={4 / 5}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="How are you feeling? (optional)"
          multiline
        />
      </FormScrollView>
    </Screen>
  );
}
