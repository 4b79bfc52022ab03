import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { usePendingEntry } from '../../hooks/usePendingEntry';
import { useSettings } from '../../hooks/useSettings';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { OverlayHost } from '../common/Overlay';
import { Screen } from '../common/Screen';
import { useColors } from '../common/theme';
import { DefaultPricesScreen } from '../cost/DefaultPricesScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { ProjectsScreen } from '../projects/ProjectsScreen';
import { BusinessDetailsScreen } from '../settings/BusinessDetailsScreen';
import { DisclaimerScreen } from '../settings/DisclaimerScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { NewProjectScreen } from '../shapes/NewProjectScreen';
import { EditorScreen } from './EditorScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

function useNavigationTheme(): Theme {
  const { background, surface, border, text, primary } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, border, text, primary },
  };
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const pendingEntry = usePendingEntry();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            <OverlayHost>{children}</OverlayHost>
          </ErrorBoundary>
        )}
      >
        {settings.hasAcceptedDisclaimer ? (
          <>
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="NewProject" component={NewProjectScreen} />
            <Stack.Screen
              name="Editor"
              component={EditorScreen}
              // Swiping back would compete with dragging on the plan and the 3D view.
              options={{ gestureEnabled: false }}
              listeners={{
                beforeRemove: (event) => {
                  if (!pendingEntry.commit()) event.preventDefault();
                },
              }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DefaultPrices">
              {() => (
                <Screen title={t('settings.defaultPrices')}>
                  <DefaultPricesScreen />
                </Screen>
              )}
            </Stack.Screen>
            <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
