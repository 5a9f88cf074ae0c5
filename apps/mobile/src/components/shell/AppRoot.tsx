import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { AppFrame, EmptyState, ErrorState, Overlays, Screen } from '@/components/ui';
import { queryClient } from '@/data/query-client';
import { restartApp } from '@/services/single-window';
import { useRefusal } from '@/store/me';
import { startApp, useSession } from '@/store/session';
import { useAppFonts, useColors, useScheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();
// Storage is read while the fonts and the first screen load.
void startApp();

function Routes(): ReactElement {
  const session = useSession();
  const hasProfile = useRefusal('member') !== 'profile_required';
  const isSignedIn = session.phase === 'signedIn';

  if (session.phase === 'failed') {
    return (
      <Screen>
        <ErrorState title="Your log did not open" message={session.problem} onRetry={startApp} />
      </Screen>
    );
  }
  if (session.phase === 'replaced') {
    return (
      <Screen>
        <EmptyState
          icon="browsers-outline"
          title="Social Gym is open in another tab"
          message="It runs in one tab at a time, so that nothing you log is overwritten."
          action={{ label: 'Use it here', onPress: restartApp }}
        />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false, title: 'Social Gym' }}>
      <Stack.Protected guard={isSignedIn && hasProfile}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function AppRoot(): ReactElement | null {
  const hasFonts = useAppFonts();
  const isReady = useSession(({ phase }) => phase !== 'starting') && hasFonts;
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColors().page;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
        <StatusBar style="auto" />
        <AppFrame>
          <Routes />
          <Overlays />
        </AppFrame>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
