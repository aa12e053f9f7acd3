import { useMemo, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/designTokens.js';
import { useAppSettings } from '../../hooks/useJob.js';
import { useEditor, useEditorActions, useProject, useTranslator } from '../../hooks/useKerf.js';
import { pathOf, subfolderOf } from '../../services/export/place.js';
import { planExport } from '../../slicing/exportPlan.js';
import { cleanStem, namesOf } from '../../slicing/fileNames.js';
import AppText from '../AppText.js';
import { NothingIncluded } from '../BlankSlate.js';
import Card from '../Card.js';
import FormScroller from '../FormScroller.js';
import Icon from '../Icon.js';
import { SwitchRow } from '../ListRow.js';
import { PageSection } from '../Page.js';
import PillChip from '../PillChip.js';
import RemoveBackground from '../preview/RemoveBackground.js';
import TextWell from '../TextWell.js';
import WideButton from '../WideButton.js';
import DescriptorPreview from './DescriptorPreview.js';
import ExportProgress from './ExportProgress.js';
import FramesCard from './FramesCard.js';
import NameList from './NameList.js';

function FileNameCard({ plan, locked }) {
  const t = useTranslator();
  const { name, exportStem } = useProject();
  const { setFields } = useEditorActions();
  const [typed, setTyped] = useState(exportStem ?? name);
  const names = useMemo(() => namesOf(plan.files), [plan]);

  function change(text) {
    setTyped(text);
    // Without a stem of its own, a project's files follow its name.
    const stem = cleanStem(text);
    setFields({ exportStem: stem && stem !== cleanStem(name) ? stem : null });
  }

  return (
    <Card style={styles.nameCard}>
      <TextWell
        mono
        icon="pencil-outline"
        label={t('export.stem')}
        placeholder={plan.stem}
        value={typed}
        readOnly={locked}
        onChangeText={change}
      />
      <NameList names={names} style={styles.inset} />
    </Card>
  );
}

function FolderCard({ path, exporting: { place, busy, changeFolder, setInSubfolder } }) {
  const t = useTranslator();
  return (
    <Card style={styles.folderCard}>
      <View style={styles.row}>
        <Icon name="folder-outline" tone="muted" />
        <AppText kind={path ? 'number' : 'body'} style={styles.path}>
          {path || t('export.chosenFolder')}
        </AppText>
        <PillChip label={t('export.change')} disabled={busy} onPress={changeFolder} />
      </View>
      <SwitchRow
        label={t('export.inSubfolder')}
        value={Boolean(place.inSubfolder)}
        disabled={busy}
        onChange={setInSubfolder}
      />
    </Card>
  );
}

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
          <DescriptorPreview descriptor={plan.descriptor} />
          {place && (
            <PageSection title={t('export.folder')}>
              <FolderCard path={path} exporting={exporting} />
            </PageSection>
          )}
          {!hasExported && Platform.OS !== 'ios' && (
            <AppText kind="detail" tone="muted" style={styles.inset}>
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
  nameCard: { gap: 8, padding: 12 },
  folderCard: { paddingHorizontal: 16, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  path: { flex: 1, fontSize: 14 },
  inset: { marginHorizontal: 4 },
  footer: { padding: EDGE, paddingTop: 8 },
});
