import { useGoBack } from '../hooks/useGoBack.js';
import { useTranslator } from '../hooks/useKerf.js';
import BlankSlate from './BlankSlate.js';
import WideButton from './WideButton.js';

export default function NothingIncluded() {
  const t = useTranslator();
  const goBack = useGoBack();
  return (
    <BlankSlate icon="eye-off-outline" title={t('preview.empty')} message={t('preview.emptyHint')}>
      <WideButton variant="quiet" label={t('common.toEditor')} onPress={goBack} />
    </BlankSlate>
  );
}
