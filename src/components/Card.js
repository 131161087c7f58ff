import { View } from 'react-native';
import { createUseStyles } from './theme/createUseStyles';
import { RADII } from './theme/scales';

/** A rounded surface with no padding of its own. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createUseStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
}));
