import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Text } from '../../components/Text';
import { getContrastingHex } from '../../utils/color/contrast';
import { useHeroColors } from './useHeroColors';
import { usePaintMenu } from './usePaintMenu';

const BUTTON_AREA_WIDTH = 64;

/**
 * Floats over the hero. With `isCollapsed` it is a bar in the paint's color, with its name.
 *
 * @param topInset The height of the status bar, if the hero draws under it.
 */
export function PaintHeader({ paint, topInset = 0, isCollapsed }) {
  const { t } = useTranslation();
  const { background, foreground, topBackground } = useHeroColors(paint);
  const openMenu = usePaintMenu(paint);
  const statusBarForeground = isCollapsed ? foreground : getContrastingHex(topBackground);

  return (
    <View
      style={[
        styles.header,
        { paddingTop: topInset },
        isCollapsed && { backgroundColor: background, pointerEvents: 'auto' },
      ]}
    >
      {topInset > 0 && <FocusedStatusBar isOverDarkContent={statusBarForeground === '#FFFFFF'} />}
      <NavigationHeader buttonVariant="media">
        <IconButton
          label={t('common.moreActions')}
          icon={Ellipsis}
          variant="media"
          onPress={openMenu}
        />
      </NavigationHeader>
      {isCollapsed && (
        <View aria-hidden style={[styles.titleArea, { top: topInset }]}>
          <Text variant="heading" color={foreground} numberOfLines={1}>
            {paint.name}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  titleArea: {
    position: 'absolute',
    bottom: 0,
    left: BUTTON_AREA_WIDTH,
    right: BUTTON_AREA_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
