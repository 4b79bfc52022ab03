import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from './api/i18n/translator';
import type { Services } from './api/services';
import { createDefaultSettings } from './api/settings/appSettings';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ErrorState } from './components/common/ErrorState';
import { FONT_ASSETS } from './components/common/fontAssets';
import { useColors } from './components/common/theme';
import { RootNavigator } from './components/navigation/RootNavigator';
import { AppProvider } from './context/AppProvider';
import { useStartup } from './hooks/useStartup';

interface AppProps {
  services: Services;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const colors = useColors();
  const [i18n] = useState(() => createI18n(createDefaultSettings(services.locale).language));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(services, i18n);
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  const content =
    startup.status === 'ready' ? (
      <AppProvider value={startup.value}>
        <RootNavigator />
      </AppProvider>
    ) : (
      <ErrorState message={i18n.t('common.startupFailed')} onRetry={startup.retryStartup} />
    );

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="auto" />
            <ErrorBoundary>{isReady && content}</ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
