import { useStore } from 'zustand';
import BlankSlate from '../components/BlankSlate.js';
import Page from '../components/Page.js';
import AddButton from '../components/projects/AddButton.js';
import ImportProgress from '../components/projects/ImportProgress.js';
import ProjectBrowser from '../components/projects/ProjectBrowser.js';
import RoundButton from '../components/RoundButton.js';
import TopBar from '../components/TopBar.js';
import WideButton from '../components/WideButton.js';
import { useKerf, useTranslator } from '../hooks/useKerf.js';
import { useSheetImport } from '../components/projects/useSheetImport.js';
import FailureScreen from './FailureScreen.js';

export default function ProjectListScreen({ navigation }) {
  const t = useTranslator();
  const { projects, error, refresh } = useStore(useKerf().projectListStore);
  const open = ({ id, name }) => navigation.navigate('Editor', { id, name });
  const importing = useSheetImport({ onImported: open });

  if (error) return <FailureScreen kind="database" error={error} onRetry={() => refresh()} />;
  return (
    <Page>
      <TopBar large title={t('projects.title')}>
        <RoundButton
          icon="settings-outline"
          fill="well"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TopBar>
      {projects.length > 0 ? (
        <>
          <ProjectBrowser projects={projects} onOpen={open} />
          <AddButton onPress={importing.pick} />
        </>
      ) : (
        <BlankSlate title={t('projects.empty')} message={t('projects.emptyHint')}>
          <WideButton icon="image-outline" label={t('import.action')} onPress={importing.pick} />
          <WideButton variant="link" label={t('import.sample')} onPress={importing.trySample} />
        </BlankSlate>
      )}
      {importing.progress !== null && (
        <ImportProgress share={importing.progress} onCancel={importing.cancel} />
      )}
    </Page>
  );
}
