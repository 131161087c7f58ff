import { ScrollView, View } from 'react-native';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { RADII, READABLE_WIDTH, SPACING } from '../../../components/theme/scales';

/** A fixed panel over the bottom of a PhotoStage. It reports the height that it covers. */
export function BottomPanel({ bottomInset = 0, onHeightChange, children }) {
  const styles = useStyles();
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: bottomInset }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    maxHeight: '55%',
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
}));
