import { StyleSheet, View } from 'react-native';
import { useEditorActions, useTranslator, useOpenProject } from '../../hooks/useKerf.js';
import { useSelectedFrame } from '../../hooks/useFrames.js';
import { AXES, boundsAt, cellCount, edgeLimits } from '../../slicing/index.js';
import AppText from '../AppText.js';
import RoundButton from '../RoundButton.js';
import BottomPanel from '../BottomPanel.js';
import NumberStepper from '../stepper/NumberStepper.js';
import SwitchRow from '../SwitchRow.js';
import WideButton from '../WideButton.js';
import BatchChips from './BatchChips.js';

const NEIGHBOURS = [
  { step: -1, icon: 'chevron-back', name: 'previous' },
  { step: 1, icon: 'chevron-forward', name: 'next' },
];

export default function FramePanel({ onReveal, ...sheetProps }) {
  const t = useTranslator();
  const { editor, sheet } = useOpenProject();
  const { select, moveEdges, endGesture, setIncluded, resetFrame } = useEditorActions();
  const frame = useSelectedFrame();
  const { index } = frame;
  const size = { width: frame.right - frame.left, height: frame.bottom - frame.top };

  function goBy(step) {
    const { layout } = editor.getState();
    const count = cellCount(layout.grid);
    const next = (index + step + count) % count;
    select(next);
    onReveal(boundsAt(layout, next));
  }

  return (
    <BottomPanel
      {...sheetProps}
      title={t('frame.title', { index })}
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
              onChange={(value) => Number.isNaN(value) || moveEdges(index, { [edge]: value })}
              onSettle={endGesture}
            />
          ))}
        </View>
      ))}
      <View style={styles.facts}>
        <AppText kind="detail" tone="secondInk">
          {t('frame.size', size)}
        </AppText>
        {frame.edited && (
          <AppText kind="detail" tone="onWash">
            {t('frame.edited')}
          </AppText>
        )}
      </View>
      <SwitchRow
        label={t('frame.include')}
        value={frame.included}
        onChange={(include) => setIncluded(index, include)}
      />
      <BatchChips />
      <WideButton
        variant="quiet"
        icon="refresh"
        label={t('frame.reset')}
        disabled={!frame.edited}
        onPress={() => resetFrame(index)}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  facts: { flexDirection: 'row', justifyContent: 'space-between' },
});
