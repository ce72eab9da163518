import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogBackground } from './components/DialogBackground';
import { DialogHost } from './components/DialogHost';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { AuthProvider } from './context/AuthContext';
import { DialogProvider } from './context/DialogContext';
import { ServicesContext } from './context/ServicesContext';
import { ToastProvider } from './context/ToastContext';
import { RecoverableNavigator } from './navigation/RecoverableNavigator';
import { loadAppRuntime, type AppRuntime } from './services/appRuntime';
import type { AppServices } from './services/appServices';
import { colors } from './theme';
import { fontAssets } from './theme/fonts';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  // app.json allows every orientation for the Player, so Android would rotate every screen.
  useEffect(() => void services.screenOrientation.setLock('portrait'), [services]);

  return (
    <View style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary>
          <RuntimeProvider services={services}>
            <ToastProvider>
              <DialogProvider>
                <DialogBackground>
                  <AuthProvider>
                    <RecoverableNavigator />
                  </AuthProvider>
                </DialogBackground>
                <DialogHost />
                <ToastHost />
              </DialogProvider>
            </ToastProvider>
          </RuntimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </View>
  );
}

/** Renders its children once the fonts and the stored account have loaded. */
function RuntimeProvider({ services, children }: PropsWithChildren<AppProps>) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadAppRuntime(services).then(setRuntime, (error) => {
      hideSplashScreen();
      setLoadError(error);
    });
  }, [services]);

  if (loadError) throw loadError;
  if (!runtime || !(areFontsLoaded || fontError)) return null;
  return <ServicesContext value={runtime}>{children}</ServicesContext>;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
