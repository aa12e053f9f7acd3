import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import { useRelink } from '../projects/useRelink.js';
import { describeFailure } from '../../i18n/translator.js';
import BlankSlate from '../BlankSlate.js';
import Spinner from '../Spinner.js';
import TopBar from '../TopBar.js';
import WideButton from '../WideButton.js';

/** The Editor while its project is loading, lacks its image or failed to open. */
export default function UnopenedProject({ openProject, name, onReopen }) {
  const t = useTranslator();
  const { relink, busy } = useRelink();
  const { id, status, error } = openProject;
  const project = useStore(useKerf().projectListStore, ({ projects }) =>
    projects.find((listed) => listed.id === id),
  );

  return (
    <>
      <TopBar title={name} />
      {status === 'closed' && <Spinner style={styles.spinner} />}
      {status === 'missing' && (
        <BlankSlate
          icon="image-outline"
          title={t('relink.missing')}
          message={t('relink.explain', project)}
        >
          <WideButton
            icon="link"
            label={t('relink.action')}
            disabled={busy}
            onPress={() => relink(project, onReopen)}
          />
        </BlankSlate>
      )}
      {status === 'failed' && (
        <BlankSlate
          icon="alert-circle-outline"
          tone="bad"
          title={t('editor.openFailed')}
          message={describeFailure(t, error)}
        >
          <WideButton label={t('common.retry')} onPress={onReopen} />
        </BlankSlate>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
