import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { AuthProvider } from '@/context/AuthContext';
import { DependenciesContext } from '@/context/DependenciesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Dependencies } from '@/types/dependencies';

export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <ThemeProvider>
              <AuthProvider>
                <RootNavigator />
              </AuthProvider>
              <ToastHost />
            </ThemeProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
