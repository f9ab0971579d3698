import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, radii, sizes, spacing } from '../../../theme';
import { MediaImage } from '../components/MediaImage';
import { ViewerPage } from '../components/ViewerPage';

export function MediaViewerScreen({ route }: RootScreenProps<'MediaViewer'>): ReactElement {
  const { mediaIds, title, initialIndex = 0 } = route.params;
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const hasSeveralPages = mediaIds.length > 1;

  function scrollToPage(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <Screen>
      <ScreenHeader title={title} leading="close" />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={hasSeveralPages}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToPage(pageIndex)}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {mediaIds.map((mediaId, index) => (
          <View key={mediaId} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
            <ViewerPage
              mediaId={mediaId}
              label={hasSeveralPages ? `${title}, ${index + 1} of ${mediaIds.length}` : title}
            />
          </View>
        ))}
      </ScrollView>
      {hasSeveralPages && (
        <View role="tablist" style={styles.thumbnails}>
          {mediaIds.map((mediaId, index) => (
            <AppPressable
              key={mediaId}
              role="tab"
              aria-label={`Photo ${index + 1}`}
              aria-selected={index === pageIndex}
              onPress={() => scrollToPage(index)}
              style={[styles.tab, index === pageIndex && styles.selectedTab]}
            >
              <MediaImage mediaId={mediaId} style={styles.thumbnail} />
            </AppPressable>
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  tab: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.thumbnail + spacing.xs,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
  thumbnail: {
    width: sizes.controlLarge,
    height: sizes.controlLarge,
    borderRadius: radii.thumbnail,
  },
});
