import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { DetailHeader } from './DetailHeader';
import { PhotoPager } from './PhotoPager';

const PHOTO_ASPECT_RATIO = 4 / 3;
const MAX_PHOTO_HEIGHT_FRACTION = 0.42;
const PHOTO_WIDTH_FRACTION = 0.5;
// From the top of the content to the bottom of the first line of the project's name.
const NAME_BOTTOM_OFFSET = 40;

/**
 * Arranges a project's photos and its scrolling `children`: the photos scroll away above them, or
 * stay beside them on a tablet in landscape. The header floats over the photos.
 */
export function DetailLayout({ project, photos, groups, scrollRef, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const [isPhotoScrolledAway, setIsPhotoScrolledAway] = useState(false);
  const [isNameScrolledAway, setIsNameScrolledAway] = useState(false);
  const hasPhotos = photos.length > 0;
  const isSideBySide = hasPhotos && isTablet && width > height;
  const headerHeight = insets.top + TOUCH_TARGET_SIZE + 2 * SPACING.sm;
  const frame = isSideBySide
    ? { width: Math.round(width * PHOTO_WIDTH_FRACTION), height: height - insets.bottom }
    : {
        width: width - insets.left - insets.right,
        height: Math.round(
          Math.min(width / PHOTO_ASPECT_RATIO, height * MAX_PHOTO_HEIGHT_FRACTION),
        ),
      };
  const pager = hasPhotos && <PhotoPager photos={photos} groups={groups} frame={frame} />;

  function handleScroll({ nativeEvent }) {
    const contentTop = hasPhotos ? frame.height - headerHeight : 0;
    const hiddenContentHeight = nativeEvent.contentOffset.y - contentTop;
    setIsPhotoScrolledAway(hiddenContentHeight > 0);
    setIsNameScrolledAway(hiddenContentHeight > NAME_BOTTOM_OFFSET);
  }

  return (
    <Screen isWide isEdgeToEdge isScrollable={false}>
      <DetailHeader
        project={project}
        isOverPhoto={isSideBySide || (hasPhotos && !isPhotoScrolledAway)}
        hasTitle={!isSideBySide && isNameScrolledAway}
        width={isSideBySide ? frame.width : '100%'}
      />
      <View style={styles.panes}>
        {isSideBySide && pager}
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          style={[styles.scrollView, isSideBySide && { marginTop: insets.top }]}
          contentContainerStyle={!hasPhotos && { paddingTop: headerHeight - SPACING.md }}
        >
          {!isSideBySide && pager}
          <View style={styles.content}>{children}</View>
        </Animated.ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  scrollView: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 14 },
});
