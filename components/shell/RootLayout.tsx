import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { WebViewComputeClient } from '../../src/data/worker/webview-compute-client';
import { useProjectActions, useProjectState } from '../../src/hooks/useProject';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { ModalBackground } from '../common/ModalBackground';
import { showToast, ToastHost } from '../common/toast';
import { ComputeHost } from './ComputeHost';
import { NAVIGATION_THEMES, PAPER_THEMES } from './library-themes';

void SplashScreen.preventAutoHideAsync();

/** By default react-query pauses a request while offline and retries it, which would delay the app's own notices. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false } as const;

/** From iOS 26, a drag to the right goes back from anywhere by default, which competes with rotating a view. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement | null {
  const { colorScheme, colors } = useTheme();
  const { compute } = useServices();
  const { restoreLastProject } = useProjectActions();
  const saveFailureCount = useProjectState((state) => state.saveFailureCount);
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => void restoreLastProject(), [restoreLastProject]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => {
    if (saveFailureCount > 0) showToast('Could not save', 'error');
  }, [saveFailureCount]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.background }}>
      {compute instanceof WebViewComputeClient && <ComputeHost client={compute} />}
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
          <DoubleTapGuard>
            <PaperProvider theme={PAPER_THEMES[colorScheme]}>
              <ModalBackground style={{ flex: 1 }}>
                <Stack screenOptions={SCREEN_OPTIONS} />
              </ModalBackground>
            </PaperProvider>
          </DoubleTapGuard>
        </ThemeProvider>
      </QueryClientProvider>
      <ToastHost />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
