import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Navigation from './components/navigation/Navigation';
import { ConfirmProvider } from './components/shared/ConfirmDialog';
import ToastHost from './components/shared/ToastHost';
import './config/i18n';
import { ThemeProvider } from './context/theme';
import { useStartUp } from './hooks/useStartUp';
import { queryClient } from './service/queryClient';

export default function App() {
  if (!useStartUp()) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ConfirmProvider>
              <Navigation />
            </ConfirmProvider>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
