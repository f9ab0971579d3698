import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { queueMediaFile } from '../../media/queue/queueMediaFile';
import type { CardContent } from '../cardContent';
import { IMAGE_SIZE_PIXELS } from '../cardGeometry';
import { GraphCard } from './GraphCard';

interface CardActionsProps {
  exerciseId: string;
  /** Null disables the actions. */
  content: CardContent | null;
}

/**
 * The footer that exports the card. It captures an off-screen copy that is laid out at
 * `IMAGE_SIZE_PIXELS`, so the image has that size on every device without being resampled.
 */
export function CardActions({ exerciseId, content }: CardActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sharing, viewCapture } = useServices();
  const cardRef = useRef<View>(null);
  const cardSize = IMAGE_SIZE_PIXELS / PixelRatio.get();

  const [shareImage, isSharing] = useAsyncAction(async () => {
    const uri = await viewCapture.capturePng(cardRef);
    await sharing.shareFile({ uri, mimeType: 'image/png' });
  });
  const [composePost, isComposing] = useAsyncAction(async () => {
    const uri = await viewCapture.capturePng(cardRef);
    const mediaId = await dispatch(queueMediaFile({ kind: 'image', uri }));
    // The user can close the screen during the capture.
    if (content && navigation.isFocused()) {
      navigation.navigate('PostGraph', { exerciseId, mediaId, graph: content.summary });
    }
  });

  return (
    <>
      <View aria-hidden style={[styles.offScreen, { left: -2 * cardSize }]}>
        {content && <GraphCard ref={cardRef} content={content} size={cardSize} />}
      </View>
      <ScreenFooter>
        <Button
          label="Share image"
          icon="share-outline"
          variant="secondary"
          isLoading={isSharing}
          isDisabled={content === null}
          onPress={shareImage}
        />
        <Button
          label="Post to Feed"
          isLoading={isComposing}
          isDisabled={content === null}
          onPress={composePost}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0 },
});
