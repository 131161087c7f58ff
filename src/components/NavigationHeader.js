import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme/scales';

/**
 * The header of a stack screen: Back (or Close, when `onClose` is given), a title, and `children`
 * as actions. Over a photo or a color, pass `buttonVariant="media"` and no title.
 */
export function NavigationHeader({ title, onClose, buttonVariant = 'muted', children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(onClose ? 'common.close' : 'common.back')}
        icon={onClose ? X : ChevronLeft}
        variant={buttonVariant}
        onPress={onClose ?? (() => navigation.goBack())}
      />
      <View style={styles.titleArea}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  titleArea: { flex: 1, pointerEvents: 'none' },
  title: { textAlign: 'center' },
  actions: {
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
