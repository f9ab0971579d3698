import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { useConfirmation } from '../../../components/OverlayProvider';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { radii, spacing } from '../../../theme';
import { selectAccount } from '../../account/accountSlice';
import { useRecordEditor } from '../../syncStatus/hooks/useRecordEditor';
import { describeRecord } from '../../syncStatus/recordText';
import { useUploadStatus } from '../hooks/useUploadStatus';
import { describeRejection, MEDIA_NOUNS } from '../mediaText';
import { discardUpload } from '../queue/discardUpload';
import { selectRecordUsingMedia } from '../queue/selectors';
import type { Upload } from '../queue/upload';
import { MediaImage } from './MediaImage';

const THUMBNAIL_SIZE = 64;

interface UploadCardProps {
  upload: Upload;
}

/** A row of the Sync screen. */
export function UploadCard({ upload }: UploadCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const status = useUploadStatus(upload.id);
  const usage = useAppSelector((state) => selectUsageText(state, upload.id));
  const record = useAppSelector((state) => selectRecordUsingMedia(state, upload.id));
  const openEditor = useRecordEditor(record);
  const hasFailed = upload.status === 'failed';
  const noun = MEDIA_NOUNS[upload.kind];

  const [confirmRemoval] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${noun}?`,
      message: `Knurl deletes its only copy of the ${noun}, and keeps what it was added to.`,
      confirmLabel: `Remove ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardUpload(upload));
    }
  });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{upload.kind === 'video' ? 'Video' : 'Photo'}</AppText>
          <AppText variant="label" tone="secondary">
            {usage}
          </AppText>
          {hasFailed ? (
            <IconLabel icon="alert-circle" tone="destructive" label="Upload failed" />
          ) : (
            <IconLabel
              icon="cloud-upload-outline"
              label={status?.state === 'sending' ? 'Uploading' : 'Waiting to upload'}
            />
          )}
        </View>
        <MediaImage mediaId={upload.id} style={styles.thumbnail} />
      </View>
      {status?.state === 'sending' && (
        <ProgressBar label="Upload progress" progress={status.progress} />
      )}
      {hasFailed && (
        <>
          <AppText variant="label">
            {describeRejection(upload.rejectionReason ?? 'upload_missing', upload.kind)}
          </AppText>
          <View style={styles.buttons}>
            {status?.state === 'failed' && (
              <Button label="Retry" size="small" onPress={status.retryUpload} />
            )}
            {status?.state === 'rejected' && openEditor && (
              <Button label="Edit" size="small" onPress={openEditor} />
            )}
            <Button label="Remove" variant="destructive" size="small" onPress={confirmRemoval} />
          </View>
        </>
      )}
    </Card>
  );
}

function selectUsageText(state: RootState, mediaId: string): string {
  const record = selectRecordUsingMedia(state, mediaId);
  if (record !== undefined) {
    const { title, detail } = describeRecord(record, new Date());
    return `${detail} · ${title}`;
  }
  return selectAccount(state).avatarMediaId === mediaId ? 'Your profile' : 'An earlier edit';
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
