import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MEDIA_COLORS } from '../../components/theme/colors';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';

/** The results on a tablet. The status bar keeps the photo's dark background across the panel. */
export function SidePanel({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: insets.top }]}>
      <ScrollView style={styles.surface} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  panel: { width: 384, backgroundColor: MEDIA_COLORS.background },
  surface: { backgroundColor: colors.surface },
  content: { paddingVertical: SPACING.lg },
}));
