import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';

import type { FeedPost, Post } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { trimText } from '../../../domain/limits';
import { captionSchema, titleSchema } from '../../../domain/textSchemas';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createRecordBase } from '../../../sync/localRecord';
import { visibilitySchema } from '../../../sync/storedSchemas';
import { selectIsOnline } from '../../../sync/syncSlice';
import { buildFeedPost } from '../../feed/localPosts';
import { selectPostSources } from '../../feed/selectors';
import { publishPost } from '../publishPost';

const postFormSchema = v.object({
  title: v.nullable(titleSchema),
  caption: captionSchema,
  visibility: v.pipe(visibilitySchema, v.notValue('private', 'Choose who can see this post.')),
});

type PostValues = v.InferOutput<typeof postFormSchema>;

/**
 * What is being shared. `visibility` and `title` are initial values: `private` makes the author
 * choose an audience, and a draft without a title has no title field.
 */
export type PostDraft = Pick<Post, 'type' | 'refId' | 'visibility'> &
  Partial<Pick<Post, 'title' | 'mediaId' | 'graph' | 'timelineParts'>>;

interface PostForm {
  control: Control<PostValues>;
  preview: FeedPost | null;
  submitPost: () => void;
  isSubmitting: boolean;
}

export function usePostForm(draft: PostDraft): PostForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { generateId, getCurrentTime } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const sources = useAppSelector(selectPostSources);
  // One id per form, so that a repeated submission replaces the post instead of adding another.
  const [postId] = useState(generateId);

  const { control, formState, handleSubmit } = useForm<PostValues>({
    resolver: standardSchemaResolver(postFormSchema),
    mode: 'onChange',
    defaultValues: { title: draft.title ?? null, caption: '', visibility: draft.visibility },
  });
  const [title, caption, visibility] = useWatch({
    control,
    name: ['title', 'caption', 'visibility'],
  });
  const { dirtyFields } = formState;
  const [initialMediaId] = useState(draft.mediaId);
  const markAsSaved = useDiscardConfirmation(
    Boolean(dirtyFields.title || dirtyFields.caption) || draft.mediaId !== initialMediaId,
  );

  function buildPost(values: PostValues): Post {
    return {
      ...createRecordBase(postId, getCurrentTime()),
      authorId: sources.account.id,
      mediaId: null,
      graph: null,
      timelineParts: null,
      ...draft,
      ...values,
      caption: trimText(values.caption) || null,
    };
  }

  async function submitValues(values: PostValues): Promise<void> {
    await dispatch(publishPost(buildPost(values)));
    markAsSaved();
    showToast({
      message: isOnline ? 'Added to your Feed' : 'Your post will go out when you’re back online.',
      tone: 'success',
    });
    navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  }

  const [submitPost, isSubmitting] = useAsyncAction(() => handleSubmit(submitValues)());
  const feedPost = buildFeedPost(buildPost({ title, caption, visibility }), sources);
  // A private workout gets the chosen visibility only on submission.
  const preview = feedPost && { ...feedPost, visibility };
  return { control, preview, submitPost, isSubmitting };
}
