import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StorageNoticeLayout } from './components/StorageNoticeLayout';
import { AccessibilityProvider } from './context/AccessibilityContext';
import { AppDataProvider, useAppState } from './context/AppDataContext';
import { LanguageProvider } from './context/LanguageContext';
import { OverlayProvider } from './context/OverlayContext';
import { ServicesContext, useServices } from './context/ServicesContext';
import { ThemeProvider, usePalette } from './context/ThemeContext';
import { ViewportProvider } from './context/ViewportContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { FONT_SOURCES } from './theme/fontSources';

/** Renders nothing, behind the splash screen, until the fonts and the stored data have loaded. */
function AppContent() {
  const { appearance } = useServices();
  const { scheme } = usePalette();
  const isDataLoaded = useAppState((state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) appearance.hideSplashScreen();
  }, [appearance, isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <OverlayProvider>
        <StorageNoticeLayout>
          <ViewportProvider>
            <RootNavigator />
          </ViewportProvider>
        </StorageNoticeLayout>
      </OverlayProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppDataProvider>
            <LanguageProvider>
              <ThemeProvider>
                <AccessibilityProvider>
                  <AppContent />
                </AccessibilityProvider>
              </ThemeProvider>
            </LanguageProvider>
          </AppDataProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
