import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { OverlayHost } from './components/ui/OverlayHost';
import { Gate } from './navigation/Gate';
import { PreloadScreens } from './navigation/lazy-screens';
import { useSystemLinks } from './navigation/system-links';
import { DataProvider } from './queries/DataProvider';
import { Launch } from './queries/Launch';
import { colors } from './theme/colors';
import { COLUMN_WIDTH } from './theme/layout';

export function App(): ReactElement {
  useSystemLinks();
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="light" />
      <View role="main" style={styles.column}>
        <ErrorBoundary>
          <Launch>
            <DataProvider>
              <Suspense>
                <Gate />
              </Suspense>
              <OverlayHost />
              <PreloadScreens />
            </DataProvider>
          </Launch>
        </ErrorBoundary>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.black },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
