import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { FONT_ASSETS } from '@/config/fonts';
import { clearPersistedCache } from '@/config/queryPersister';
import { useAuth } from '@/context/AuthContext';
import { useDependencies } from '@/context/DependenciesContext';
import { QueryProvider } from '@/context/QueryProvider';
import { useTheme } from '@/context/ThemeContext';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { MemberNavigator } from './MemberNavigator';
import { Stack } from './navigators';

void SplashScreen.preventAutoHideAsync();

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const { crashReporter } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useAuth((state) => state.isRestored);
  const memberId = useAuth((state) => state.session?.memberId);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  function handleRenderError(error: unknown): void {
    crashReporter.reportError(error);
    // Malformed cached data would otherwise cause the same error at every start. The outbox is stored apart.
    if (memberId) clearPersistedCache(memberId).catch(crashReporter.reportError);
  }

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ErrorBoundary onError={handleRenderError}>
      <QueryProvider key={memberId} memberId={memberId}>
        {/* The sign-in screens are dark green in both themes. */}
        <StatusBar style={memberId && scheme === 'light' ? 'dark' : 'light'} />
        <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
          {memberId ? (
            <MemberNavigator memberId={memberId} />
          ) : (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            </Stack.Navigator>
          )}
        </NavigationContainer>
      </QueryProvider>
    </ErrorBoundary>
  );
}
