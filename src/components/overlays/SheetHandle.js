import { View } from 'react-native';
import { createUseStyles } from '../theme/createUseStyles';
import { RADII, SPACING } from '../theme/scales';

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createUseStyles(colors => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.5,
  },
}));
