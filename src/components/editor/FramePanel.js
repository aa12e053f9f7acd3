import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { RADIUS } from '../../constants/designTokens.js';
import { useJob } from '../../hooks/useJob.js';
import { useEditor, useEditorActions, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { useStyles } from '../../hooks/useStyles.js';
import { AXES, cellCount, edgeLimits, includedCount } from '../../slicing/index.js';
import { trimEdit } from '../../slicing/trim.js';
import { selectedFrame } from '../../stores/editorStore.js';
import AppText from '../AppText.js';
import BottomPanel from '../BottomPanel.js';
import RoundButton from '../RoundButton.js';
import NumberStepper from '../stepper/NumberStepper.js';
import StepButton from '../stepper/StepButton.js';
import { SwitchRow } from '../ListRow.js';
import WideButton from '../WideButton.js';

const NEIGHBOURS = [
  { step: -1, icon: 'chevron-back', name: 'previous' },
  { step: 1, icon: 'chevron-forward', name: 'next' },
];

const MOVES = [
  { shift: [-1, 0], icon: 'arrow-back', name: 'moveLeft' },
  { shift: [0, -1], icon: 'arrow-up', name: 'moveUp' },
  { shift: [0, 1], icon: 'arrow-down', name: 'moveDown' },
  { shift: [1, 0], icon: 'arrow-forward', name: 'moveRight' },
];

// Letting go of an arrow does not end the move: its steps are one change until something else is done.
const MoveRow = memo(function MoveRow() {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { editor } = useOpenProject();
  const { moveFrame } = useEditorActions();
  return (
    <View style={styles.move}>
      <AppText kind="row">{t('frame.move')}</AppText>
      <View style={styles.arrows}>
        {MOVES.map(({ shift, icon, name }) => (
          <StepButton
            key={name}
            icon={icon}
            label={t(`frame.${name}`)}
            onStep={() => moveFrame(editor.getState().selected, shift)}
          />
        ))}
      </View>
    </View>
  );
});

const TrimButton = memo(function TrimButton({ style }) {
  const t = useTranslator();
  const notices = useNotices();
  const { editor, art } = useOpenProject();
  const { run, busy } = useJob();

  async function trim() {
    const map = await art.map();
    const { layout, actions } = editor.getState();
    const edit = await trimEdit(map, layout, { signal: art.signal });
    if (editor.getState().layout !== layout) return trim();
    if (!edit) return notices.info('trim.none');
    actions.applyEdit(edit);
    return notices.success('trim.done', { count: includedCount(layout) });
  }

  return (
    <WideButton
      variant="quiet"
      label={t('trim.action')}
      disabled={busy}
      style={style}
      onPress={() => run(trim)}
    />
  );
});

/** `onStep` follows each change of frame by Previous and Next. */
export default function FramePanel({ onStep, ...panelProps }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { editor, sheet } = useOpenProject();
  const { select, moveEdges, endGesture, setIncluded, resetFrame } = useEditorActions();
  const frame = useEditor(useShallow(selectedFrame));
  const { index } = frame;
  const size = t('frame.size', {
    width: frame.right - frame.left,
    height: frame.bottom - frame.top,
  });

  function goBy(step) {
    const count = cellCount(editor.getState().layout.grid);
    select((index + step + count) % count);
    onStep();
  }

  return (
    <BottomPanel
      {...panelProps}
      title={t('frame.title', { index })}
      subtitle={size}
      accessory={NEIGHBOURS.map(({ step, icon, name }) => (
        <RoundButton
          key={name}
          icon={icon}
          fill="well"
          label={t(`frame.${name}`)}
          onPress={() => goBy(step)}
        />
      ))}
    >
      {AXES.map(({ start, end }) => (
        <View key={start} style={styles.pair}>
          {[start, end].map((edge) => (
            <NumberStepper
              // Half-typed text must not carry over to the next frame.
              key={`${edge} of ${index}`}
              label={t(`fields.${edge}`)}
              value={frame[edge]}
              {...edgeLimits(sheet, frame, edge)}
              onChange={(value) => moveEdges(index, { [edge]: value })}
              onSettle={endGesture}
            />
          ))}
        </View>
      ))}
      <MoveRow />
      <SwitchRow
        label={t('frame.include')}
        value={frame.included}
        onChange={(include) => setIncluded(index, include)}
      />
      <View style={styles.pair}>
        <WideButton
          variant="quiet"
          label={t('frame.reset')}
          disabled={!frame.edited}
          style={styles.action}
          onPress={() => resetFrame(index)}
        />
        <TrimButton style={styles.action} />
      </View>
    </BottomPanel>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    pair: { flexDirection: 'row', gap: 8 },
    action: { flexGrow: 1, flexShrink: 1 },
    move: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    arrows: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: palette.well },
  });
