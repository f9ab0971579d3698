import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppSelector } from '../../../store/hooks';
import { PostCardPreview } from '../../feed/components/PostCard';
import { selectIsPickingMedia } from '../../media/queue/uploadsSlice';
import { usePostForm, type PostDraft } from '../hooks/usePostForm';
import { AudiencePicker, FixedAudience } from './AudiencePicker';

interface PostComposerProps {
  heading: string;
  draft: PostDraft;
  /** Shows `draft.visibility` instead of offering a choice. */
  isAudienceFixed?: boolean;
  /** What posting discloses, or why the audience is fixed. */
  audienceHint: string;
  /** Disables Post, and tells the author what `draft` lacks. */
  disabledReason?: string;
  /** Controls directly below the preview, which choose what it shows. */
  previewControls?: ReactNode;
  /** Further fields of one post type. Their values reach the preview through `draft`. */
  children?: ReactNode;
}

/** The share screen of every post type. */
export function PostComposer({
  heading,
  draft,
  isAudienceFixed = false,
  audienceHint,
  disabledReason,
  previewControls,
  children,
}: PostComposerProps): ReactElement {
  const { control, preview, submitPost, isSubmitting } = usePostForm(draft);
  const isPickingMedia = useAppSelector(selectIsPickingMedia);
  const {
    field: { value: visibility, onChange: setVisibility },
    fieldState: { error: audienceError },
  } = useController({ control, name: 'visibility' });

  return (
    <Screen>
      <ScreenHeader title={heading} leading="close" />
      <FormScrollView>
        {preview && <PostCardPreview post={preview} />}
        {previewControls}
        {isAudienceFixed ? (
          <FixedAudience visibility={visibility} hint={audienceHint} />
        ) : (
          <AudiencePicker visibility={visibility} hint={audienceHint} onChange={setVisibility} />
        )}
        {draft.title ? (
          <FormTextField control={control} name="title" label="Title" returnKeyType="done" />
        ) : null}
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder="Say something about it (optional)"
          multiline
        />
        {children}
      </FormScrollView>
      <ScreenFooter>
        {/* The picker cannot take focus and may be scrolled out of view, so its error shows here. */}
        <FieldMessage error={audienceError?.message} hint={disabledReason} />
        <Button
          label="Post"
          isLoading={isSubmitting}
          isDisabled={isPickingMedia || disabledReason !== undefined}
          onPress={submitPost}
        />
      </ScreenFooter>
    </Screen>
  );
}
