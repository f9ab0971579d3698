import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { TEXT_LIMITS } from '../../../domain/limits';
import { AvatarField } from '../../media/components/AvatarField';
import type { ProfileValues } from '../hooks/useProfileForm';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
}

export function ProfileFields({ form }: ProfileFieldsProps): ReactElement {
  const { min, max } = TEXT_LIMITS.handle;
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const { value: avatarMediaId, onChange: setAvatarMediaId } = useController({
    control: form.control,
    name: 'avatarMediaId',
  }).field;
  return (
    <>
      <AvatarField mediaId={avatarMediaId} displayName={displayName} onChange={setAvatarMediaId} />
      <FormTextField
        control={form.control}
        name="handle"
        label="Handle"
        prefix="@"
        hint={`${min} to ${max} letters, numbers or underscores.`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('gym')}
      />
      <FormTextField
        control={form.control}
        name="gym"
        label="Gym"
        placeholder="Optional"
        hint="Where you train. It shows on your profile."
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
}
