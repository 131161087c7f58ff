import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MEDIA_COLORS } from '../../components/theme/colors';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { TABLET_PANEL_WIDTH } from '../shared/results/useRowLayout';
import { useScrollReset } from './useScrollReset';

/**
 * The results on a tablet. The status bar keeps the photo's dark background across the panel.
 *
 * @param contentKey A change scrolls the content to its top.
 */
export function SidePanel({ contentKey, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useScrollReset(contentKey);
  return (
    <View style={[styles.panel, { paddingTop: insets.top }]}>
      <ScrollView ref={scrollViewRef} style={styles.surface} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  panel: { width: TABLET_PANEL_WIDTH, backgroundColor: MEDIA_COLORS.background },
  surface: { backgroundColor: colors.surface },
  content: { paddingVertical: SPACING.lg },
}));
