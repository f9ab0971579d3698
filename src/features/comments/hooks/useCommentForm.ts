import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { getErrorMessage } from '../../../api/errorMessages';
import type { NewComment } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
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
  const { generateId, getCurrentTime } = useServices();
  const account = useAppSelector(selectAccount);
  const [createComment] = useCreateCommentMutation();
  const failedCommentRef = useRef<NewComment>(null);
  const { control, handleSubmit, getValues, setValue } = useForm<CommentValues>({
    resolver: valibotResolver(commentFormSchema),
    mode: 'onChange',
    defaultValues: { body: '' },
  });

  async function sendComment({ body }: CommentValues): Promise<void> {
    // A retry reuses the id, because the server may have stored the attempt that seemed to fail.
    const failedComment = failedCommentRef.current;
    const id = failedComment?.body === body ? failedComment.id : generateId();
    const createdAt = getCurrentTime().toISOString();
    setValue('body', '');

    const { error } = await createComment({
      id,
      postId,
      body,
      createdAt,
      author: buildAuthor(account),
    });
    failedCommentRef.current = error ? { id, body } : null;
    if (error) {
      setValue('body', trimText(`${body}\n${getValues('body')}`), { shouldValidate: true });
      showToast({ message: `Comment not posted. ${getErrorMessage(error)}`, tone: 'error' });
    }
  }

  const [submitComment, isSubmitting] = useAsyncAction(() => handleSubmit(sendComment)());
  return { control, submitComment, isSubmitting };
}
