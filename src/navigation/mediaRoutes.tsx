import { MediaViewerScreen } from '../features/media/screens/MediaViewerScreen';
import { RootStack } from './RootStack';

export type MediaRoutes = {
  /** Shows up to 4 images, or one video. */
  MediaViewer: { title: string; mediaIds: string[]; initialIndex?: number };
};

export const mediaScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      options={{ animation: 'fade' }}
    />
  </RootStack.Group>
);
