import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar while the screen that draws under it is focused. */
export function FocusedStatusBar({ isOverDarkContent }) {
  const isFocused = useIsFocused();
  return isFocused && <StatusBar barStyle={isOverDarkContent ? 'light-content' : 'dark-content'} />;
}
