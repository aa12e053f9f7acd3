import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorActions, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { cellCount, runsOf, runsSize } from '../../slicing/index.js';
import AppText from '../AppText.js';
import BottomPanel from '../BottomPanel.js';
import { ToolButton } from '../editor/Toolbar.js';
import PillChip, { ChipRail } from '../PillChip.js';
import { Spinner } from '../ProgressTrack.js';
import RoundButton from '../RoundButton.js';
import NumberStepper from '../stepper/NumberStepper.js';
import AnimationList from './AnimationList.js';
import { usePicking } from './usePicking.js';

/** Picks a range without the canvas, which is also how a screen reader picks. */
function NumberFields({ onPick }) {
  const t = useTranslator();
  const max = useEditor((state) => cellCount(state.layout.grid) - 1);
  const picked = useEditor((state) => state.picked);
  const [from, to] = [picked[0]?.[0] ?? 0, picked.at(-1)?.[1] ?? 0];
  return (
    <View style={styles.row}>
      <NumberStepper
        label={t('pick.from')}
        value={from}
        min={0}
        max={max}
        onChange={(first) => onPick([[first, from === to ? first : Math.max(first, to)]])}
      />
      <NumberStepper
        label={t('pick.to')}
        value={to}
        min={from}
        max={max}
        onChange={(last) => onPick([[from, last]])}
      />
    </View>
  );
}

// Memoised, so that picking one more frame renders only their count. While `busy`, the pick is about
// to change, so nothing may act on it.
const Controls = memo(function Controls({ picking, busy, hasPick, byNumber, onByNumber }) {
  const t = useTranslator();
  const { keepOnlyAnimated } = useEditorActions();
  const hasAnimations = useEditor((state) => state.layout.animations.length > 0);
  const hasLine = useEditor((state) => state.selected !== null) || hasPick;
  const disabled = { row: !hasLine, column: !hasLine, none: !hasPick };
  const tool = { disabled: busy || !hasPick, fill: 'well', style: [styles.tool, styles.twoLines] };
  const oneWord = [styles.tool, styles.oneWord];
  const inclusion = (action) => ({
    ...tool,
    label: t(`pick.${action}`),
    onPress: () => picking.setInclusion(action),
  });

  return (
    <>
      <ChipRail>
        {Object.entries(picking.shortcuts).map(([name, onPress]) => (
          <PillChip
            key={name}
            label={t(`pick.${name}`)}
            disabled={busy || disabled[name]}
            onPress={onPress}
          />
        ))}
        <PillChip label={t('pick.byNumber')} aria-expanded={byNumber} onPress={onByNumber} />
      </ChipRail>
      <View style={styles.tools}>
        <ToolButton
          {...inclusion('keepOnly')}
          icon="checkmark-circle-outline"
          fill={hasPick ? 'highlight' : 'well'}
        />
        <ToolButton {...inclusion('include')} icon="add-circle-outline" style={oneWord} />
        <ToolButton {...inclusion('exclude')} icon="remove-circle-outline" style={oneWord} />
        <ToolButton
          {...tool}
          icon="film-outline"
          label={t('animations.new')}
          onPress={picking.animate}
        />
      </View>
      <ChipRail>
        {hasAnimations ? (
          <PillChip label={t('animations.keepOnly')} disabled={busy} onPress={keepOnlyAnimated} />
        ) : (
          <AppText kind="section" tone="muted" style={styles.section}>
            {t('animations.title')}
          </AppText>
        )}
        {['row', 'column'].map((kind) => (
          <PillChip
            key={kind}
            label={t(`animations.per.${kind}`)}
            disabled={busy}
            onPress={() => picking.animateLines(kind)}
          />
        ))}
      </ChipRail>
    </>
  );
});

/** It is away while frames are picked, where it would seem to export just those. */
function ExportButton({ ready, onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();

  function open() {
    onClose();
    navigation.navigate('Export');
  }

  const colors = ready ? { fill: 'highlight', tone: 'onHighlight' } : { fill: 'well' };
  return (
    <RoundButton {...colors} icon="download-outline" label={t('tools.export')} onPress={open} />
  );
}

/** Acts on many frames at once, and holds the animations. `onShow` brings bounds into view. */
export default function PickPanel({ onShow, ...panelProps }) {
  const t = useTranslator();
  const { editor } = useOpenProject();
  const [firstLayout] = useState(editor.getState().layout);
  const changed = useEditor((state) => state.layout !== firstLayout);
  const count = useEditor((state) => runsSize(state.picked));
  const [byNumber, setByNumber] = useState(false);
  const [unnamed, setUnnamed] = useState(null);
  const { picking, busy } = usePicking({ onShow, onAdded: setUnnamed });

  // The fields go with their pick, or the next tap on the canvas would unfold them and move the sheet.
  if (byNumber && count === 0) setByNumber(false);
  const toggleNumbers = useStableCallback(() => {
    if (count === 0) picking.pickAndShow(runsOf([editor.getState().selected ?? 0]));
    setByNumber(!byNumber);
  });

  return (
    <BottomPanel
      {...panelProps}
      title={t('tools.pick')}
      subtitle={count > 0 ? t('pick.count', { count }) : t('pick.hint')}
      accessory={
        busy ? (
          <Spinner />
        ) : (
          count === 0 && <ExportButton ready={changed} onClose={panelProps.onClose} />
        )
      }
    >
      {byNumber && <NumberFields onPick={picking.pickAndShow} />}
      <Controls
        picking={picking}
        busy={busy}
        hasPick={count > 0}
        byNumber={byNumber}
        onByNumber={toggleNumbers}
      />
      <AnimationList unnamed={unnamed} onNaming={setUnnamed} onPick={picking.pickAndShow} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tools: { flexDirection: 'row', gap: 4 },
  tool: { minHeight: 62, justifyContent: 'flex-start', padding: 3, paddingTop: 7 },
  twoLines: { flex: 1 },
  oneWord: { flexGrow: 0, minWidth: '23%' },
  section: { alignSelf: 'center' },
});
