import Ionicons from '@expo/vector-icons/Ionicons';
import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/ui/dialog-host';
import { ErrorBoundary } from './components/ui/error-boundary';
import { ToastHost } from './components/ui/toast-host';
import { useDeviceTracking } from './hooks/use-device';
import { useLocationTracking } from './hooks/use-location';
import { useDialog } from './hooks/use-overlays';
import { ServicesContext } from './hooks/use-services';
import { SessionNavigator } from './navigation/session-navigator';
import type { Services } from './services/services';
import { FIXED_COLORS } from './styles/tokens';
import { FONT_SOURCES } from './styles/typography';

interface AppProps {
  services: Services;
  /** The screens that a signed-in member starts on. The default is the Events tab. */
  initialState?: InitialState;
}

function AppContent({ children }: { children: ReactElement }): ReactElement {
  useDeviceTracking();
  useLocationTracking();
  const isDialogOpen = useDialog() !== null;
  return (
    <>
      <StatusBar style="auto" />
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.root}>
        {children}
      </View>
      <DialogHost />
      <ToastHost />
    </>
  );
}

export function App({ services, initialState }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return <View style={styles.splash} />;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <AppContent>
              <SessionNavigator initialState={initialState} />
            </AppContent>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  splash: { flex: 1, backgroundColor: FIXED_COLORS.teal },
});
