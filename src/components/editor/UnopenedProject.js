import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import { describeFailure } from '../../i18n/translator.js';
import BlankSlate from '../BlankSlate.js';
import ErrorDetails from '../ErrorDetails.js';
import { useImageJobs } from '../projects/useImageJobs.js';
import { Spinner } from '../ProgressTrack.js';
import TopBar from '../TopBar.js';
import WideButton from '../WideButton.js';

/** The Editor while its project is loading, lacks its image or failed to open. */
export default function UnopenedProject({ id, name, status, error, onReopen }) {
  const t = useTranslator();
  const imageJobs = useImageJobs({ onReady: onReopen, onRelinked: onReopen });
  const project = useStore(useKerf().projectListStore, ({ projects }) =>
    projects.find((listed) => listed.id === id),
  );

  const replace = { label: t('projects.replace'), onPress: () => imageJobs.replace(project) };
  const retry = { label: t('common.retry'), onPress: onReopen };
  const failure = { icon: 'alert-circle-outline', tone: 'bad', title: t('editor.openFailed') };

  return (
    <>
      <TopBar title={name} />
      {status === 'closed' && <Spinner style={styles.spinner} />}
      {status === 'missing' && project && (
        <BlankSlate
          icon="image-outline"
          title={t('relink.missing')}
          message={t('relink.explain', project)}
        >
          <WideButton
            icon="link"
            label={t('relink.action')}
            onPress={() => imageJobs.relink(project)}
          />
          <WideButton {...replace} variant="link" />
        </BlankSlate>
      )}
      {status === 'unreadable' && (
        <BlankSlate {...failure} message={t('replace.unreadable')}>
          <WideButton {...replace} icon="image-outline" />
          <WideButton {...retry} variant="quiet" />
          <ErrorDetails error={error} />
        </BlankSlate>
      )}
      {status === 'failed' && (
        <BlankSlate {...failure} message={describeFailure(t, error)}>
          <WideButton {...retry} />
          <ErrorDetails error={error} />
        </BlankSlate>
      )}
      {imageJobs.dialog}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
