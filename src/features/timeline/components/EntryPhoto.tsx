import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { radii } from '../../../theme';
import { MediaImage } from '../../media/components/MediaImage';
import { UploadOverlay } from '../../media/components/UploadOverlay';

export const THUMBNAIL_SIZE = { width: 56, height: 70 } as const;

interface EntryPhotoProps {
  mediaId: string;
  dateText: string;
  /** The size of the frame. */
  style: StyleProp<ViewStyle>;
}

/** A body photo with its upload state. Pressing it opens the viewer. */
export function EntryPhoto({ mediaId, dateText, style }: EntryPhotoProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.frame, style]}>
      <AppPressable
        aria-label={`View photo of ${dateText}`}
        onPress={() => navigation.navigate('MediaViewer', { title: dateText, mediaIds: [mediaId] })}
        style={styles.fill}
      >
        <MediaImage mediaId={mediaId} style={styles.fill} />
      </AppPressable>
      <UploadOverlay mediaId={mediaId} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.thumbnail, overflow: 'hidden' },
  fill: { flex: 1 },
});
