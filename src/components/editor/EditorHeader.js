import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_SCALE } from '../../constants/designTokens.js';
import { useEditor, useSaveStatus, useTranslator, useProject } from '../../hooks/useKerf.js';
import { cellCount, includedCount } from '../../slicing/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import TopBar from '../TopBar.js';

const SAVE_ICONS = {
  saved: { name: 'checkmark-circle', tone: 'good' },
  saving: { name: 'ellipsis-horizontal-circle', tone: 'muted' },
  failed: { name: 'alert-circle', tone: 'bad' },
};

function SaveStatus() {
  const t = useTranslator();
  const status = useSaveStatus();
  return (
    <View style={styles.status}>
      <Icon {...SAVE_ICONS[status]} size={16} />
      <AppText kind="detail" tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t(`save.${status}`)}
      </AppText>
    </View>
  );
}

export default function EditorHeader() {
  const t = useTranslator();
  const project = useProject();
  const included = useEditor((state) => includedCount(state.layout));
  const count = useEditor((state) => cellCount(state.layout.grid));

  return (
    <TopBar
      title={project.name}
      subtitle={t('projects.facts', { ...project, included, count })}
      status={<SaveStatus />}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
