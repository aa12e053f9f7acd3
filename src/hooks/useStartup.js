import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startKerf } from '../stores/startKerf.js';
import { keepErrorLog, recordError, saveErrorLog } from '../utils/recordError.js';

const FONT_FILES = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  RobotoMono_500Medium,
  ...Ionicons.font,
};

/** Holds the splash until the fonts and the database are in, or have failed. */
export function useStartup(platform, settingsStore) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [{ kerf, error }, setOutcome] = useState({});
  const opening = !kerf && !error;
  const settled = (fontsLoaded || Boolean(fontError)) && !opening;

  useEffect(() => keepErrorLog(platform.files), [platform]);

  useEffect(() => {
    if (fontError) recordError(fontError, 'loading the fonts');
  }, [fontError]);

  useEffect(() => {
    if (!opening) return;
    startKerf(platform, settingsStore).then(
      (started) => setOutcome({ kerf: started }),
      (failure) => {
        recordError(failure, 'starting');
        setOutcome({ error: failure });
      },
    );
  }, [opening, platform, settingsStore]);

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  useEffect(() => {
    // Timers stop in the background, so the write cannot wait for its delay.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') kerf?.autosave.saveNow();
      saveErrorLog();
    });
    return () => subscription.remove();
  }, [kerf]);

  const retry = useCallback(() => setOutcome({}), []);
  return { settled, kerf, error, retry };
}
