import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { getErrorMessage } from '../../../api/errorMessages';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useIdempotencyKey } from '../../../components/useIdempotencyKey';
import { trimText } from '../../../domain/limits';
import { commentSchema } from '../../../domain/textSchemas';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { buildAuthor } from '../../feed/localPosts';
import { useCreateCommentMutation } from '../commentEndpoints';

const commentFormSchema = v.object({ body: commentSchema });

type CommentValues = v.InferOutput<typeof commentFormSchema>;

export interface CommentForm {
  control: Control<CommentValues>;
  /** Moves the text to the list at once, and back to the field if the request fails. */
  submitComment: () => void;
  isSubmitting: boolean;
}

export function useCommentForm(postId: string): CommentForm {
  const showToast = useToast();
  const { getCurrentTime } = useServices();
  const account = useAppSelector(selectAccount);
  const [createComment] = useCreateCommentMutation();
  const { getKey, resetKey } = useIdempotencyKey();
  const { control, handleSubmit, getValues, setValue } = useForm<CommentValues>({
    resolver: standardSchemaResolver(commentFormSchema),
    mode: 'onChange',
    defaultValues: { body: '' },
  });

  async function sendComment({ body }: CommentValues): Promise<void> {
    const createdAt = getCurrentTime().toISOString();
    setValue('body', '');

    const { error } = await createComment({
      id: getKey(body),
      postId,
      body,
      createdAt,
      author: buildAuthor(account),
    });
    if (error) {
      setValue('body', trimText(`${body}\n${getValues('body')}`), { shouldValidate: true });
      showToast({ message: `Comment not posted. ${getErrorMessage(error)}`, tone: 'error' });
    } else {
      resetKey();
    }
  }

  const [submitComment, isSubmitting] = useAsyncAction(() => handleSubmit(sendComment)());
  return { control, submitComment, isSubmitting };
}
