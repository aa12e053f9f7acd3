import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { describeFailure } from '../i18n/translator.js';
import { recordError } from '../utils/recordError.js';
import { useTranslator } from './useKerf.js';

const BASE_MS = 2500;
const MS_PER_CHARACTER = 50;

export function useNotices() {
  const t = useTranslator();
  return useMemo(() => {
    // A notice is worded as it is drawn, since a restore may have just changed the language.
    function show(type, word) {
      const visibilityTime = BASE_MS + word(t).length * MS_PER_CHARACTER;
      Toast.show({ type, props: { word }, visibilityTime });
    }
    return {
      success: (key, values) => show('success', (current) => current(key, values)),
      info: (key, values) => show('info', (current) => current(key, values)),
      failure(error, where = 'running a job') {
        recordError(error, where);
        show('error', (current) => describeFailure(current, error));
      },
    };
  }, [t]);
}
