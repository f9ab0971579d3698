import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import type { TrainerProfile } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { FormScrollView } from '../../../../components/FormScrollView';
import { FormTextField } from '../../../../components/FormTextField';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { getInviteErrorMessage, inviteCodeSchema } from '../../inviteCode';
import { usePreviewInviteMutation } from '../../linkEndpoints';

const formSchema = v.object({ code: inviteCodeSchema });

export interface InvitePreview {
  code: string;
  trainer: TrainerProfile;
}

interface InviteCodeFormProps {
  /** The code of a deep link, which is submitted at once. */
  linkedCode: string | undefined;
  onPreview: (preview: InvitePreview) => void;
}

/** Looks up the trainer of a code, without consuming the code. */
export function InviteCodeForm({ linkedCode, onPreview }: InviteCodeFormProps): ReactElement {
  const [previewInvite] = usePreviewInviteMutation();
  const form = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { code: linkedCode ?? '' },
  });

  async function submitValues({ code }: v.InferOutput<typeof formSchema>): Promise<void> {
    const { data: trainer, error } = await previewInvite(code);
    if (trainer) {
      onPreview({ code, trainer });
    } else {
      form.setError('code', { message: getInviteErrorMessage(error) });
    }
  }

  const [submitCode, isSubmitting] = useAsyncAction(() => form.handleSubmit(submitValues)());
  const submitLinkedCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (linkedCode !== undefined) submitLinkedCode();
  }, [linkedCode]);

  return (
    <>
      <FormScrollView>
        <AppText tone="secondary">
          Enter the code your trainer sent you. You’ll see who they are and what they can see before
          anything is shared.
        </AppText>
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          placeholder="8 letters and numbers"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={linkedCode === undefined}
          returnKeyType="go"
          onSubmitEditing={submitCode}
        />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Continue" isLoading={isSubmitting} onPress={submitCode} />
      </ScreenFooter>
    </>
  );
}
