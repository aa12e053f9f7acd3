import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/designTokens.js';
import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { canRedo, canUndo } from '../../slicing/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';

/** An icon over its name, on a `fill` of the palette. */
export function ToolButton({ icon, label, fill, style, ...props }) {
  const backgroundColor = usePalette()[fill];
  const tone = fill === 'highlight' ? 'onHighlight' : 'ink';
  return (
    <Tappable {...props} style={[styles.tool, { backgroundColor }, style]}>
      <Icon name={icon} size={22} tone={tone} />
      <AppText kind="caption" tone={tone} maxFontSizeMultiplier={1.1} style={styles.name}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function HistoryButtons() {
  const t = useTranslator();
  const actions = useEditorActions();
  const possible = {
    undo: useEditor((state) => canUndo(state.history)),
    redo: useEditor((state) => canRedo(state.history)),
  };
  return ['undo', 'redo'].map((step) => (
    <RoundButton
      key={step}
      icon={`arrow-${step}-outline`}
      label={t(`tools.${step}`)}
      disabled={!possible[step]}
      onPress={actions[step]}
    />
  ));
}

/** With `calm`, another yellow action is in view, and Export leaves the colour to it. */
export default function Toolbar({ withHistory, calm, onGrid, onFrame, onPick }) {
  const t = useTranslator();
  const navigation = useNavigation();

  const tools = [
    { name: 'grid', icon: 'grid-outline', onPress: onGrid },
    { name: 'frame', icon: 'crop-outline', onPress: onFrame },
    { name: 'pick', icon: 'checkmark-done-outline', onPress: onPick },
    { name: 'preview', icon: 'play-outline', onPress: () => navigation.navigate('Preview') },
  ];

  return (
    <Card floating role="toolbar" style={[styles.pill, !withHistory && styles.withoutHistory]}>
      {withHistory && <HistoryButtons />}
      {tools.map(({ name, ...tool }) => (
        <ToolButton key={name} label={t(`tools.${name}`)} {...tool} />
      ))}
      <ToolButton
        icon="download-outline"
        label={t('tools.export')}
        fill={calm ? undefined : 'highlight'}
        style={styles.main}
        onPress={() => navigation.navigate('Export')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', padding: 4, borderRadius: RADIUS.pill },
  withoutHistory: { paddingLeft: 12 },
  tool: { flexGrow: 1, minHeight: 50, gap: 1, borderRadius: RADIUS.field },
  name: { textAlign: 'center' },
  main: { paddingHorizontal: 5, borderRadius: RADIUS.pill },
});
