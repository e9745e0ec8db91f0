import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from '@/hooks/useAppFonts';
import type { Dependencies } from '@/types/dependencies';

import { Launch } from './Launch';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [retryCount, setRetryCount] = useState(0);
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <Launch
          key={retryCount}
          dependencies={dependencies}
          isRetry={retryCount > 0}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
