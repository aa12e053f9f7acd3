import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import BlankSlate from '../components/BlankSlate.js';
import Callout from '../components/Callout.js';
import Page from '../components/Page.js';
import ProjectBrowser from '../components/projects/ProjectBrowser.js';
import { useImageJobs } from '../components/projects/useImageJobs.js';
import RoundButton, { FloatingButton } from '../components/RoundButton.js';
import TopBar from '../components/TopBar.js';
import WideButton from '../components/WideButton.js';
import { EDGE } from '../constants/designTokens.js';
import { useKerf, useTranslator } from '../hooks/useKerf.js';
import FailureScreen from './FailureScreen.js';

// Each of two cards then has a phone's width.
const TWO_COLUMNS_FROM = 700;

export default function ProjectListScreen({ navigation }) {
  const t = useTranslator();
  const { projects, error, refresh } = useStore(useKerf().projectListStore);
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;
  const open = ({ id, name }) => navigation.navigate('Editor', { id, name });
  const imageJobs = useImageJobs({ onReady: open });

  if (!projects) return <FailureScreen kind="database" error={error} onRetry={refresh} />;
  return (
    <Page wide={columns > 1}>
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
          <ProjectBrowser columns={columns} imageJobs={imageJobs} onOpen={open} />
          <FloatingButton icon="add" label={t('projects.new')} onPress={imageJobs.importSheet} />
        </>
      ) : (
        <BlankSlate title={t('projects.empty')} message={t('projects.emptyHint')}>
          <WideButton
            icon="image-outline"
            label={t('import.action')}
            onPress={imageJobs.importSheet}
          />
          <WideButton variant="link" label={t('import.sample')} onPress={imageJobs.importSample} />
        </BlankSlate>
      )}
      {error && (
        <Callout
          mood="bad"
          text={t('projects.stale')}
          action={{ label: t('projects.reload'), onPress: refresh }}
          style={styles.stale}
        />
      )}
      {imageJobs.dialog}
    </Page>
  );
}

// It comes and goes by itself, so it stands under the list, beside the floating button.
const styles = StyleSheet.create({ stale: { minHeight: 58, margin: EDGE, marginRight: 82 } });
