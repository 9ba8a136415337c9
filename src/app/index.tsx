import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SAVED_MESSAGE } from '@components/hooks/useChartSaver';
import { ServicesContext } from '@components/hooks/useServices';
import Toasts, { showToast } from '@components/Toasts';
import type { Services } from '@services/Services';
import { COLORS } from '@utils/Theme';

import ErrorScreen from './ErrorScreen';
import Navigator from './Navigator';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    services.whenReady.then(() => setIsReady(true));
    return services.recorder.autoSavedRecords.subscribe(() =>
      showToast('success', SAVED_MESSAGE),
    );
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            {isReady && <Navigator />}
          </ErrorBoundary>
        </ServicesContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.BACKGROUND.BOTTOM },
});
