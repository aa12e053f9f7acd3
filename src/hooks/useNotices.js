import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { EDGE } from '../constants/designTokens.js';
import { describeFailure } from '../i18n/translator.js';
import { detailsOf, isUnexpected, recordError } from '../utils/recordError.js';
import { useAsk, useTranslator } from './useKerf.js';

const BASE_MS = { success: 2500, info: 2500, error: 6000 };
const MS_PER_CHARACTER = 50;

export const NOTICE_LINES = 3;

/** Where the header has room for a notice. */
export const useNoticeRoom = create(() => ({ left: EDGE, width: undefined, height: 60 }));

export const hideNotice = () => Toast.hide();

export function useNotices() {
  const t = useTranslator();
  const ask = useAsk();
  return useMemo(() => {
    // A notice is worded as it is drawn, since a restore may have just changed the language.
    function show(type, word, details) {
      const visibilityTime = BASE_MS[type] + word(t).length * MS_PER_CHARACTER;
      Toast.show({ type, props: { word, details, ask }, visibilityTime });
    }
    const showing = (type) => (key, values) => show(type, (current) => current(key, values));

    return {
      success: showing('success'),
      info: showing('info'),
      error: showing('error'),
      failure(error, where = 'running a job') {
        recordError(error, where);
        const details = isUnexpected(error) && detailsOf(error);
        show('error', (current) => describeFailure(current, error), details);
      },
    };
  }, [t, ask]);
}
