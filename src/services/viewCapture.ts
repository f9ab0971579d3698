import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCaptureService {
  /**
   * Writes a mounted view to a temporary PNG file at the screen's pixel density, and resolves to
   * the URI of that file. The view needs `collapsable={false}`.
   */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
}

export const deviceViewCapture: ViewCaptureService = {
  async capturePng(viewRef) {
    const location = await captureRef(viewRef, { format: 'png' });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
