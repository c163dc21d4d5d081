import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './components/navigation/ErrorBoundary';
import SessionGate from './components/navigation/SessionGate';
import FlashMessages from './components/ui/FlashMessages';
import { useAppFonts } from './hooks/useAppFonts';
import './locales';
import { keepLight } from './platform/colorScheme';
import { startCrashReports } from './platform/crashReports';
import { createStore, startPersisting } from './store';
import { colors, sizes } from './theme';

startCrashReports();
keepLight();

export default function App() {
  const [store] = useState(createStore);
  useEffect(() => startPersisting(store), [store]);
  const fontsReady = useAppFonts();

  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Provider store={store}>
              <StatusBar style="dark" />
              <ErrorBoundary>{fontsReady && <SessionGate />}</ErrorBoundary>
              <FlashMessages />
            </Provider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.brandTint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
