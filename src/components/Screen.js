import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './FormScrollView';
import { createUseStyles } from './theme/createUseStyles';
import { READABLE_WIDTH, SPACING } from './theme/scales';

/**
 * The frame of a screen: background, safe area and keyboard avoidance.
 *
 * @param header Fixed above the content.
 * @param footer Fixed below the content, and above the keyboard.
 * @param isScrollable Scrolls the children, inside the screen margin. False for a list.
 * @param isWide Uses a tablet's full width instead of a centered column.
 * @param isEdgeToEdge Lets a header or the content draw under the status bar.
 */
export function Screen({ header, footer, isScrollable = true, isWide, isEdgeToEdge, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: isEdgeToEdge ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = !isWide && styles.column;

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={column}>{header}</View>}
        {isScrollable ? (
          <FormScrollView
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, column]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, styles.column]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
