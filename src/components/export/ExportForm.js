import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/tokens.js';
import { useEditor, useTranslator } from '../../hooks/useKerf.js';
import { useIncludedFrames } from '../../hooks/useFrames.js';
import { planExport } from '../../slicing/index.js';
import AppText from '../AppText.js';
import FormScroller from '../FormScroller.js';
import NothingIncluded from '../NothingIncluded.js';
import PageSection from '../PageSection.js';
import WideButton from '../WideButton.js';
import DescriptorPreview from './DescriptorPreview.js';
import ExportProgress from './ExportProgress.js';
import ExportSummary from './ExportSummary.js';
import FileNameCard from './FileNameCard.js';

export default function ExportForm({
  stem,
  onStemChange,
  exporting: { job, busy, start, cancel },
}) {
  const t = useTranslator();
  const project = useEditor((state) => state.project);
  const frames = useIncludedFrames();
  const plan = useMemo(() => planExport(project, frames, stem), [project, frames, stem]);

  function begin() {
    Keyboard.dismiss();
    start({ project, frames, stem });
  }

  return (
    <>
      {frames.length === 0 ? (
        <NothingIncluded />
      ) : (
        <FormScroller fill contentStyle={styles.sections}>
          <ExportSummary frames={frames} />
          <PageSection title={t('export.fileNames')}>
            <FileNameCard stem={stem} plan={plan} locked={busy} onChange={onStemChange} />
          </PageSection>
          <PageSection title={t('export.descriptor')}>
            <DescriptorPreview descriptor={plan.descriptor} />
          </PageSection>
          <AppText kind="detail" tone="muted" style={styles.hint}>
            {t('export.folderHint')}
          </AppText>
        </FormScroller>
      )}
      <View style={styles.footer}>
        {job.state === 'running' ? (
          <ExportProgress job={job} onCancel={cancel} />
        ) : (
          <WideButton
            icon="folder-open-outline"
            label={t('export.start')}
            disabled={busy || frames.length === 0}
            onPress={begin}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16, paddingTop: 4, paddingBottom: 8 },
  hint: { marginHorizontal: 4 },
  footer: { padding: EDGE, paddingTop: 8 },
});
