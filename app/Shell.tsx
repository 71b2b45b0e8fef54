import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/ToastHost';
import { paperTheme } from '@/constants/paperTheme';
import { fonts, palette } from '@/constants/theme';
import { i18n } from '@/locales';

void SplashScreen.preventAutoHideAsync();

const fontFiles = {
  [fonts.regular]: Roboto_400Regular,
  [fonts.medium]: Roboto_500Medium,
  [fonts.bold]: Roboto_700Bold,
  // Paper draws its icons from this same set.
  ...MaterialCommunityIcons.font,
};

interface ShellProps {
  children: ReactNode;
}

/** What every control needs around it. It knows nothing of the store or the navigators. */
export const Shell = ({ children }: ShellProps) => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // The system's typeface is better than a splash screen that never leaves.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            {children}
            <ToastHost />
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
