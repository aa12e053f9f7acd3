import BlankSlate from '../components/BlankSlate.js';
import ErrorDetails from '../components/ErrorDetails.js';
import Page from '../components/Page.js';
import WideButton from '../components/WideButton.js';
import { useTranslator } from '../hooks/useKerf.js';
import { describeFailure } from '../i18n/translator.js';

/** Stands in for the whole app. `kind` is 'database' or 'crash'. */
export default function FailureScreen({ kind, error, onRetry }) {
  const t = useTranslator();
  return (
    <Page>
      <BlankSlate
        icon="alert-circle-outline"
        tone="bad"
        title={t(`failure.${kind}.title`)}
        message={describeFailure(t, error, `failure.${kind}.message`)}
      >
        <WideButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
        <ErrorDetails error={error} />
      </BlankSlate>
    </Page>
  );
}
