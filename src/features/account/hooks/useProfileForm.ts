import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { hasErrorCode } from '../../../api/ApiError';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { displayNameSchema, gymSchema, handleSchema } from '../../../domain/textSchemas';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../accountSlice';
import { updateAccount } from '../accountThunks';

const profileSchema = v.object({
  handle: handleSchema,
  displayName: displayNameSchema,
  gym: gymSchema,
  avatarMediaId: v.nullable(v.string()),
});

export type ProfileValues = v.InferOutput<typeof profileSchema>;

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  saveProfile: () => void;
  isSaving: boolean;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const dispatch = useAppDispatch();
  const { handle, displayName, gym, avatarMediaId } = useAppSelector(selectAccount);
  const form = useForm<ProfileValues>({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: { handle: handle ?? '', displayName, gym: gym ?? '', avatarMediaId },
  });

  async function submitValues(values: ProfileValues): Promise<void> {
    try {
      await dispatch(updateAccount(values));
      onSaved?.();
    } catch (error) {
      if (!hasErrorCode(error, 'handle_taken')) {
        throw error;
      }
      const message = `@${values.handle} is taken. Try another.`;
      form.setError('handle', { message }, { shouldFocus: true });
    }
  }

  const [saveProfile, isSaving] = useAsyncAction(() => form.handleSubmit(submitValues)());
  return { form, saveProfile, isSaving };
}
