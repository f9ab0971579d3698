import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput';
import { FieldMessage } from '../../../components/FieldMessage';
import { IconButton } from '../../../components/IconButton';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { trimText } from '../../../domain/limits';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { colors, radii, sizes, spacing, typography } from '../../../theme';
import type { CommentForm } from '../hooks/useCommentForm';

const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

export function CommentComposer({
  control,
  submitComment,
  isSubmitting,
}: CommentForm): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'body' });
  const hasText = trimText(value) !== '';
  const error = hasText ? fieldState.error?.message : undefined;
  // While a request runs, its text may yet return to the field.
  useDiscardConfirmation(hasText || isSubmitting);

  return (
    <View style={styles.composer}>
      <FieldMessage
        error={error}
        hint={isOnline ? undefined : 'You’re offline. Commenting needs a connection.'}
      />
      <View style={styles.row}>
        <AppTextInput
          aria-label="Add a comment"
          placeholder="Add a comment"
          multiline
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Post comment"
          variant="primary"
          isDisabled={!hasText || error !== undefined || isSubmitting}
          onPress={submitComment}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_PADDING,
    paddingHorizontal: spacing.lg,
    paddingVertical: INPUT_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
});
