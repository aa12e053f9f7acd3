import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PAPER_THEMES } from '../../constants/paperTheme.js';
import { TranslatorContext } from '../../context/KerfContext.js';
import { noteTouch } from '../../hooks/useDeliberatePress.js';
import { createTranslator, resolveLanguage } from '../../i18n/translator.js';
import Icon from '../Icon.js';
import NoticeHost from './NoticeHost.js';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

/** Gives everything inside it the theme, the language and room above the keyboard. */
export default function AppFrame({ settingsStore, children }) {
  const themeChoice = useStore(settingsStore, (state) => state.settings.theme);
  const languageChoice = useStore(settingsStore, (state) => state.settings.language);

  const systemScheme = useColorScheme();
  const theme = PAPER_THEMES[themeChoice] ?? PAPER_THEMES[systemScheme] ?? PAPER_THEMES.light;
  const systemLanguages = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languageChoice, systemLanguages);
  const t = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.palette.page);
  }, [theme]);

  // The window never shrinks for the keyboard, so the whole app does, dialogs included.
  return (
    <GestureHandlerRootView style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaProvider>
          <TranslatorContext value={t}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              {children}
            </PaperProvider>
            {/* Notices wear the opposite theme, to stand out from the cards under them. */}
            <ThemeProvider theme={PAPER_THEMES[theme.dark ? 'light' : 'dark']}>
              <NoticeHost />
            </ThemeProvider>
          </TranslatorContext>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
