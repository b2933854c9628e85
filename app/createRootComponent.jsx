import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from '../components/CrashFallback.jsx';
import { Icon } from '../components/Icon.jsx';
import { FONT_ASSETS } from '../constants/fontAssets.js';
import { paperTheme } from '../constants/theme.js';
import { tw } from '../constants/tw.js';
import { ServicesContext } from '../context/ServicesContext.js';
import { App } from './App.jsx';

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> };

function ServicesProvider({ getServices, children }) {
  return <ServicesContext value={getServices()}>{children}</ServicesContext>;
}

/** `createServices` runs once, inside the error boundary, so that a missing setting is shown on screen. */
export function createRootComponent(createServices) {
  let services;
  const getServices = () => (services ??= createServices());

  return function Root() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (!areFontsLoaded && !fontError) return <View style={tw`flex-1 bg-green-900`} />;
    return (
      <GestureHandlerRootView style={tw`flex-1 bg-green-900`}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <ServicesProvider getServices={getServices}>
                <App />
              </ServicesProvider>
            </ErrorBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
