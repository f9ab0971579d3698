import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { toCalendarDate } from '../../../domain/dates';
import { getDisplayWeight } from '../../../domain/weight';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useToday';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRecord } from '../../../sync/editRecords';
import { createRecordBase } from '../../../sync/localRecord';
import { selectRecordData } from '../../../sync/selectors';
import { useBaseVersion } from '../../../sync/useBaseVersion';
import { selectAccount } from '../../account/accountSlice';
import { createEntryFormSchema, type EntryInput, type EntryValues } from '../entryFormSchema';

export type EntryControl = Control<EntryInput, unknown, EntryValues>;

interface EntryForm {
  control: EntryControl;
  saveEntry: () => void;
  isSaving: boolean;
}

/** Edits the entry with `entryId`, or creates it if there is none. */
export function useEntryForm(entryId: string): EntryForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const today = toCalendarDate(useToday());
  const { id: userId, unit } = useAppSelector(selectAccount);
  const storedEntry = useAppSelector((state) => selectRecordData(state, 'body_entry', entryId));
  const baseVersion = useBaseVersion('body_entry', entryId);
  const [initialValues] = useState<EntryValues>(
    storedEntry ?? {
      date: today,
      weightKg: null,
      enteredUnit: unit,
      photoMediaId: null,
      note: null,
    },
  );

  const { control, formState, handleSubmit, trigger } = useForm<EntryInput, unknown, EntryValues>({
    resolver: standardSchemaResolver(createEntryFormSchema(initialValues, today)),
    defaultValues: toEntryInput(initialValues),
  });
  const { isDirty, isSubmitted } = formState;
  const markAsSaved = useDiscardConfirmation(isDirty);

  // The weight's error also depends on these two fields.
  const [enteredUnit, photoMediaId] = useWatch({ control, name: ['enteredUnit', 'photoMediaId'] });
  useEffect(() => {
    if (isSubmitted) {
      trigger('weightText');
    }
  }, [enteredUnit, photoMediaId, isSubmitted, trigger]);

  async function submitValues(values: EntryValues): Promise<void> {
    const data = {
      ...createRecordBase(entryId, getCurrentTime()),
      userId,
      shared: false,
      importId: null,
      ...storedEntry,
      ...values,
    };
    await dispatch(saveRecord({ kind: 'body_entry', data }, baseVersion));
    markAsSaved();
    // A second press during the transition would also close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const [saveEntry, isSaving] = useAsyncAction(() => handleSubmit(submitValues)());
  return { control, saveEntry, isSaving };
}

function toEntryInput({
  date,
  weightKg,
  enteredUnit,
  photoMediaId,
  note,
}: EntryValues): EntryInput {
  const weightText =
    weightKg === null ? '' : String(getDisplayWeight(weightKg, enteredUnit, enteredUnit));
  return { date, weightText, enteredUnit, photoMediaId, note: note ?? '' };
}
