import { StatusBar } from 'react-native';
import { useTheme } from './theme/ThemeProvider';

export function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}
