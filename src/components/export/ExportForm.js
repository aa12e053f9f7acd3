import { useMemo } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/designTokens.js';
import { useAppSettings } from '../../hooks/useJob.js';
import { useEditor, useProject, useTranslator } from '../../hooks/useKerf.js';
import { pathOf, subfolderOf } from '../../services/export/place.js';
import { planExport } from '../../slicing/exportPlan.js';
import AppText from '../AppText.js';
import FormScroller from '../FormScroller.js';
import { NothingIncluded } from '../BlankSlate.js';
import { PageSection } from '../Page.js';
import RemoveBackground from '../preview/RemoveBackground.js';
import WideButton from '../WideButton.js';
import DescriptorPreview from './DescriptorPreview.js';
import ExportProgress from './ExportProgress.js';
import FileNameCard from './FileNameCard.js';
import FolderCard from './FolderCard.js';
import FramesCard from './FramesCard.js';

export default function ExportForm({ exporting }) {
  const t = useTranslator();
  const project = useProject();
  const layout = useEditor((state) => state.layout);
  const [{ hasExported }] = useAppSettings();
  const plan = useMemo(() => planExport(project, layout), [project, layout]);
  const { place, running, busy } = exporting;
  const path = pathOf(place?.name, subfolderOf(place, plan.stem)?.name);
  const toPlace = t(path ? 'export.startIn' : 'export.startInChosen', { path });

  function begin() {
    Keyboard.dismiss();
    exporting.start();
  }

  return (
    <>
      {plan.files.length === 0 ? (
        <NothingIncluded />
      ) : (
        <FormScroller fill contentStyle={styles.sections}>
          <FramesCard files={plan.files} />
          <RemoveBackground disabled={busy} />
          <PageSection title={t('export.fileNames')}>
            <FileNameCard plan={plan} locked={busy} />
          </PageSection>
          {place && (
            <PageSection title={t('export.folder')}>
              <FolderCard
                path={path}
                inSubfolder={Boolean(place.inSubfolder)}
                locked={busy}
                onChange={exporting.changeFolder}
                onSubfolder={exporting.setInSubfolder}
              />
            </PageSection>
          )}
          <DescriptorPreview descriptor={plan.descriptor} />
          {!hasExported && Platform.OS !== 'ios' && (
            <AppText kind="detail" tone="muted" style={styles.hint}>
              {t('export.folderHint')}
            </AppText>
          )}
        </FormScroller>
      )}
      <View style={styles.footer}>
        {running ? (
          <ExportProgress store={exporting.progressStore} onCancel={exporting.cancel} />
        ) : (
          <WideButton
            icon="folder-open-outline"
            label={place ? toPlace : t('export.start')}
            disabled={busy || plan.files.length === 0}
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
