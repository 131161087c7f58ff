import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { PaintHeader } from './PaintHeader';
import { PaintOverview } from './PaintOverview';
import { PaintResults } from './PaintResults';

// The scroll offset at which the hero's label reaches the header's buttons.
const COLLAPSE_OFFSET = 32;

/** One scrolling column on a phone. On a tablet the results are a second column. */
export function PaintDetailLayout({ paint }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const [isCollapsed, setIsCollapsed] = useState(false);

  // The key resets the type filter when a custom paint's type is edited.
  const results = <PaintResults key={paint.finish} paint={paint} />;
  const hasSurfaceAtBottom = !isTablet && Boolean(paint.hex);

  return (
    <View style={styles.screen}>
      <View style={styles.column}>
        <PaintHeader paint={paint} isCollapsed={isCollapsed} />
        <ScrollView
          scrollEventThrottle={16}
          onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
          contentContainerStyle={styles.content}
        >
          <PaintOverview paint={paint} />
          {!isTablet && results}
          <View style={[{ height: insets.bottom }, hasSurfaceAtBottom && styles.surface]} />
        </ScrollView>
      </View>
      {isTablet && (
        <View style={[styles.column, styles.sidePanel, { paddingTop: insets.top }]}>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingTop: SPACING.md, paddingBottom: insets.bottom },
            ]}
          >
            {results}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  column: { flex: 1 },
  content: { flexGrow: 1 },
  surface: { backgroundColor: colors.surface },
  sidePanel: {
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
