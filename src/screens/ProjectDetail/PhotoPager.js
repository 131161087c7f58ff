import clamp from 'lodash/clamp';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MEDIA_COLORS } from '../../components/theme/colors';
import { RADII, SPACING } from '../../components/theme/scales';
import { getPhotoPins } from '../../modules/projects/paletteGroups';
import { PinnedPhoto } from './PinnedPhoto';

/** The project's photos with their pins, one per page. `frame` is `{width, height}`. */
export function PhotoPager({ photos, groups, frame }) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);

  function handleScroll({ nativeEvent }) {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / frame.width));
  }

  return (
    <View style={frame}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={groups}
        // Only the neighbors of the visible photo are decoded.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: frame.width, offset: index * frame.width })}
        onScroll={handleScroll}
        renderItem={({ item, index }) => (
          <PinnedPhoto
            photo={item}
            number={index + 1}
            pins={getPhotoPins(groups, item.id)}
            frame={frame}
          />
        )}
      />
      <View aria-hidden style={styles.hint}>
        <Icon icon={Pipette} size={16} color={MEDIA_COLORS.foreground} />
        {photos.length > 1 && (
          <Text variant="captionStrong" color={MEDIA_COLORS.foreground}>
            {t('projects.photos.position', {
              number: clamp(pageIndex + 1, 1, photos.length),
              photoCount: photos.length,
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.control,
    pointerEvents: 'none',
  },
});
