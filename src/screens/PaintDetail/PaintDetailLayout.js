import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { PaintHeader } from './PaintHeader';
import { PaintHero } from './PaintHero';
import { PaintOverview } from './PaintOverview';
import { PaintResults } from './PaintResults';

// The scroll offset at which the hero's label reaches the header's buttons.
const COLLAPSE_OFFSET = 32;
const PHONE_FINISH_HEIGHT = 92;
const TABLET_FINISH_HEIGHT = 300;

/** One scrolling column, whose hero draws under the status bar. */
function PhoneLayout({ paint, results }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View style={styles.screen}>
      <PaintHeader paint={paint} topInset={insets.top} isCollapsed={isCollapsed} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        contentContainerStyle={styles.content}
      >
        <PaintHero paint={paint} finishHeight={insets.top + PHONE_FINISH_HEIGHT} />
        <PaintOverview paint={paint} style={styles.phoneOverview} />
        {results}
        <View style={[{ height: insets.bottom }, Boolean(paint.hex) && styles.surface]} />
      </ScrollView>
    </View>
  );
}

/** Two columns below the status bar, which could not contrast with both of them. */
function TabletLayout({ paint, results }) {
  const styles = useStyles();
  return (
    <Screen isScrollable={false} isWide>
      <View style={styles.columns}>
        <View style={styles.column}>
          <ScrollView contentContainerStyle={styles.tabletOverview}>
            <View style={styles.tabletHero}>
              <PaintHeader paint={paint} />
              <PaintHero paint={paint} finishHeight={TABLET_FINISH_HEIGHT} />
            </View>
            <PaintOverview paint={paint} />
          </ScrollView>
        </View>
        <Card style={styles.column}>
          <ScrollView contentContainerStyle={[styles.content, styles.tabletResults]}>
            {results}
          </ScrollView>
        </Card>
      </View>
    </Screen>
  );
}

export function PaintDetailLayout({ paint }) {
  const Layout = useIsTablet() ? TabletLayout : PhoneLayout;
  // The key resets the type filter when a custom paint's type is edited.
  return <Layout paint={paint} results={<PaintResults key={paint.finish} paint={paint} />} />;
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  surface: { backgroundColor: colors.surface },
  phoneOverview: { padding: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  column: { flex: 1 },
  tabletOverview: { gap: SPACING.md },
  tabletHero: { overflow: 'hidden', borderRadius: RADII.card },
  tabletResults: { paddingTop: SPACING.lg },
}));
