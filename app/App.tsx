import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContextProvider } from '@/hooks/useAppContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { openDatabase } from '@/services/database/openDatabase';
import type { Dependencies } from '@/types/dependencies';

import { AppContent } from './AppContent';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [context] = useState(() => ({
    ...dependencies,
    database: openDatabase(dependencies.databaseFile.open()),
  }));
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <AppContextProvider value={context}>
          <AppContent />
        </AppContextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
