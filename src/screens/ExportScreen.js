import { useState } from 'react';
import ExportForm from '../components/export/ExportForm.js';
import ExportOutcome from '../components/export/ExportOutcome.js';
import Page from '../components/Page.js';
import TopBar from '../components/TopBar.js';
import { useExportJob } from '../components/export/useExportJob.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useTranslator, useProject } from '../hooks/useKerf.js';

export default function ExportScreen() {
  const t = useTranslator();
  const goBack = useGoBack();
  const project = useProject();
  const [stem, setStem] = useState(project.name);
  const exporting = useExportJob();

  return (
    <Page>
      <TopBar title={t('tools.export')} subtitle={project.name} />
      {['idle', 'running'].includes(exporting.job.state) ? (
        <ExportForm stem={stem} onStemChange={setStem} exporting={exporting} />
      ) : (
        <ExportOutcome job={exporting.job} onAgain={exporting.reset} onLeave={goBack} />
      )}
    </Page>
  );
}
