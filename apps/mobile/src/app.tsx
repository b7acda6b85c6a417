// The root: app-wide providers around the navigator.
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/kit';
import { StoreSheetHost } from './components/account/store-sheet';
import { RegradeHost } from './components/regrading/regrade-host';
import { DialogHost } from './components/kit/dialog-host';
import { LayerHost } from './components/kit/layers';
import { TextScale } from './components/kit/text-scale';
import { ToastHost } from './components/kit/toast-host';
import { EngineView } from './device/engine/engine';
import { GestureRoot } from './device/gesture-root';
import { KeyboardProvider } from './device/keyboard';
import { keepAppOffline } from './device/offline-start';
import { useChosenPalette } from './hooks/use-chosen-palette';
import { AppNavigator } from './navigation/app-navigator';
import { StartUp } from './screens/start-up';
import { useDatabase } from './stores/database';
import { openDatabase } from './workflows/open-database';
import { showToast } from './stores/toasts';
import { FONT_FILES, PaletteContext } from './theme';

export function App() {
  const colors = useChosenPalette();
  // The database opens while the fonts load.
  useEffect(() => {
    if (!useDatabase.getState().database) void openDatabase();
  }, []);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready)
      keepAppOffline((onPress) => showToast('A new version is ready.', { label: 'Reload', onPress }));
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={colors}>
            <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
            <TextScale>
              <CrashBoundary>
                <LayerHost>
                  <StartUp>
                    <AppNavigator />
                    <RegradeHost />
                  </StartUp>
                  <StoreSheetHost />
                  <DialogHost />
                </LayerHost>
              </CrashBoundary>
              <ToastHost />
              <EngineView />
            </TextScale>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
