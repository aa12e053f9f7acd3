import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { EDGE } from '../constants/designTokens.js';
import { describeFailure } from '../i18n/translator.js';
import { detailsOf, isUnexpected, recordError } from '../utils/recordError.js';
import { useAsk, useTranslator } from './useKerf.js';

const BASE_MS = { success: 2500, info: 2500, error: 6000 };
const MS_PER_CHARACTER = 50;

/** Where the header has room for a notice, and the height that the one in view takes. */
export const useNoticeRoom = create(() => ({ left: EDGE, width: undefined, height: 0 }));

export function useNotices() {
  const t = useTranslator();
  const ask = useAsk();
  return useMemo(() => {
    // A notice is worded as it is drawn, since a restore may have just changed the language.
    function show(type, word, onDetails) {
      const visibilityTime = BASE_MS[type] + word(t).length * MS_PER_CHARACTER;
      Toast.show({ type, props: { word, onDetails }, visibilityTime });
    }

    const showDetails = (error) =>
      ask({
        title: t('common.details'),
        message: describeFailure(t, error),
        details: detailsOf(error),
        dismissLabel: t('common.close'),
      });

    return {
      success: (key, values) => show('success', (current) => current(key, values)),
      info: (key, values) => show('info', (current) => current(key, values)),
      failure(error, where = 'running a job') {
        recordError(error, where);
        const onDetails = isUnexpected(error) && (() => showDetails(error));
        show('error', (current) => describeFailure(current, error), onDetails);
      },
    };
  }, [t, ask]);
}
