import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormTextField';
import { useToast } from '../../../../components/OverlayProvider';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../../components/useDiscardConfirmation';
import { useIdempotencyKey } from '../../../../components/useIdempotencyKey';
import { feedbackSchema } from '../../../../domain/textSchemas';
import { useAddFeedbackMutation } from '../../feedbackEndpoints';

const formSchema = v.object({ body: feedbackSchema });

interface FeedbackComposerProps {
  sessionId: string;
}

/** A footer button and the sheet that it opens. Closing the sheet keeps the typed text. */
export function FeedbackComposer({ sessionId }: FeedbackComposerProps): ReactElement {
  const showToast = useToast();
  const [addFeedback] = useAddFeedbackMutation();
  const { getKey, resetKey } = useIdempotencyKey();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(formSchema),
    mode: 'onChange',
    defaultValues: { body: '' },
  });
  useDiscardConfirmation(form.formState.isDirty);

  async function submitValues({ body }: v.InferOutput<typeof formSchema>): Promise<void> {
    await addFeedback({ sessionId, id: getKey(body), body }).unwrap();
    resetKey();
    form.reset();
    setIsSheetOpen(false);
    showToast({ message: 'Feedback sent', tone: 'success' });
  }

  const [sendFeedback, isSending] = useAsyncAction(() => form.handleSubmit(submitValues)());

  return (
    <>
      <ScreenFooter>
        <Button
          label="Give feedback"
          icon="chatbubble-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenFooter>
      <BottomSheet
        isVisible={isSheetOpen}
        title="Give feedback"
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Send" isLoading={isSending} onPress={sendFeedback} />}
      >
        <FormTextField
          control={form.control}
          name="body"
          label="Feedback"
          placeholder="What went well, and what to change next time"
          hint="Only you and your client can see this."
          multiline
          autoFocus
        />
      </BottomSheet>
    </>
  );
}
