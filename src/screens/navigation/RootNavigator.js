import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayProvider } from '../../components/overlays/OverlayProvider';
import { FONTS } from '../../components/theme/scales';
import { useTheme } from '../../components/theme/ThemeProvider';
import { ThemedStatusBar } from '../../components/ThemedStatusBar';
import { STACK_SCREENS } from './stackScreens';
import { StorageNotice } from './StorageNotice';

const Stack = createStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  return {
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.danger },
    fonts: {
      regular: { fontFamily: FONTS.regular },
      medium: { fontFamily: FONTS.medium },
      bold: { fontFamily: FONTS.semibold },
      heavy: { fontFamily: FONTS.display },
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ThemedStatusBar />
      <StorageNotice>
        <OverlayProvider>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: { flex: 1 },
              ...(isMotionReduced && { animation: 'none' }),
            }}
          >
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </OverlayProvider>
      </StorageNotice>
    </NavigationContainer>
  );
}
