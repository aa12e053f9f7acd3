import ExportForm from '../components/export/ExportForm.js';
import ExportOutcome from '../components/export/ExportOutcome.js';
import { useExportJob } from '../components/export/useExportJob.js';
import Page from '../components/Page.js';
import TopBar from '../components/TopBar.js';
import { useGoBack } from '../hooks/useScreen.js';
import { useProject, useTranslator } from '../hooks/useKerf.js';

export default function ExportScreen() {
  const t = useTranslator();
  const goBack = useGoBack();
  const exporting = useExportJob();

  return (
    <Page>
      <TopBar title={t('tools.export')} subtitle={useProject().name} />
      {exporting.result ? (
        <ExportOutcome result={exporting.result} onAgain={exporting.reset} onLeave={goBack} />
      ) : (
        <ExportForm exporting={exporting} />
      )}
    </Page>
  );
}
