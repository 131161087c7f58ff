import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet `createStyles(colors)`, created once per theme. */
export function createUseStyles(createStyles) {
  const getStyles = memoize(colors => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
