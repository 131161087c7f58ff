import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DARK_COLORS } from './components/theme/colors';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { AppProvider } from './modules/app/AppProvider';
import { useAppLoader } from './modules/app/useAppLoader';
import { useLanguageSetting } from './modules/app/useLanguageSetting';
import { useThemeSetting } from './modules/app/useThemeSetting';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { BlockingErrorScreen } from './screens/Startup/BlockingErrorScreen';
import { StartupErrorScreen } from './screens/Startup/StartupErrorScreen';

function LoadedApp({ i18n }) {
  const theme = useThemeSetting();
  useLanguageSetting(i18n);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <ErrorBoundary renderFallback={retry => <BlockingErrorScreen onRetry={retry} />}>
          <RootNavigator />
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** `services` holds every device capability; see docs/architecture.md. */
export function App({ services }) {
  const { app, error, retry } = useAppLoader(services);
  const SafeAreaProvider = services.safeArea.Provider;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {error && <StartupErrorScreen error={error} locale={services.locale} onRetry={retry} />}
        {app && (
          <AppProvider services={services} stores={app.stores} catalog={app.catalog}>
            <LoadedApp i18n={app.i18n} />
          </AppProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's color, which stays until the stored theme and language are loaded.
  root: { flex: 1, backgroundColor: DARK_COLORS.background },
});
