import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { cellCount, runsOf, runsSize } from '../../slicing/index.js';
import AppText from '../AppText.js';
import BottomPanel from '../BottomPanel.js';
import ChipRail from '../ChipRail.js';
import { ToolButton } from '../editor/Toolbar.js';
import PillChip from '../PillChip.js';
import RoundButton from '../RoundButton.js';
import NumberStepper from '../stepper/NumberStepper.js';
import AnimationList from './AnimationList.js';
import { usePicking } from './usePicking.js';

const INCLUSIONS = [
  { action: 'keepOnly', icon: 'checkmark-circle-outline' },
  { action: 'include', icon: 'add-circle-outline' },
  { action: 'exclude', icon: 'remove-circle-outline' },
];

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

// Memoised, so that a drag over the frames renders only their count.
const Controls = memo(function Controls({ picking, hasPick }) {
  const t = useTranslator();
  const { keepOnlyAnimated } = useEditorActions();
  const hasAnimations = useEditor((state) => state.layout.animations.length > 0);
  const hasLine = useEditor((state) => state.selected !== null) || hasPick;
  const disabled = { row: !hasLine, column: !hasLine, none: !hasPick };
  const tool = { disabled: !hasPick, fill: 'well', style: styles.tool };

  return (
    <>
      <ChipRail>
        {Object.entries(picking.shortcuts).map(([name, onPress]) => (
          <PillChip
            key={name}
            label={t(`pick.${name}`)}
            disabled={disabled[name]}
            onPress={onPress}
          />
        ))}
      </ChipRail>
      <View style={styles.tools}>
        {INCLUSIONS.map(({ action, icon }) => (
          <ToolButton
            key={action}
            {...tool}
            {...(hasPick && action === 'keepOnly' && { fill: 'highlight' })}
            icon={icon}
            label={t(`pick.${action}`)}
            onPress={() => picking.setInclusion(action)}
          />
        ))}
        <ToolButton
          {...tool}
          icon="film-outline"
          label={t('animations.new')}
          onPress={picking.animate}
        />
      </View>
      <ChipRail>
        {hasAnimations ? (
          <PillChip label={t('animations.keepOnly')} onPress={keepOnlyAnimated} />
        ) : (
          <AppText kind="section" tone="muted" style={styles.section}>
            {t('animations.title')}
          </AppText>
        )}
        {['row', 'column'].map((kind) => (
          <PillChip
            key={kind}
            label={t(`animations.per.${kind}`)}
            onPress={() => picking.animateLines(kind)}
          />
        ))}
      </ChipRail>
    </>
  );
});

/** Acts on many frames at once, and holds the animations. `onShow` brings bounds into view. */
export default function PickPanel({ onShow, ...panelProps }) {
  const t = useTranslator();
  const count = useEditor((state) => runsSize(state.picked));
  const selected = useEditor((state) => state.selected);
  const [byNumber, setByNumber] = useState(false);
  const [unnamed, setUnnamed] = useState(null);
  const picking = usePicking({ onShow, onAdded: setUnnamed });

  function toggleNumbers() {
    if (count === 0) picking.pickAndShow(runsOf([selected ?? 0]));
    setByNumber(count === 0 || !byNumber);
  }

  const showsNumbers = byNumber && count > 0;
  return (
    <BottomPanel
      {...panelProps}
      title={t('tools.pick')}
      subtitle={count > 0 ? t('pick.count', { count }) : t('pick.hint')}
      accessory={
        <RoundButton
          icon={showsNumbers ? 'keypad' : 'keypad-outline'}
          fill="well"
          label={t('pick.byNumber')}
          aria-expanded={showsNumbers}
          onPress={toggleNumbers}
        />
      }
    >
      {showsNumbers && <NumberFields onPick={picking.pickAndShow} />}
      <Controls picking={picking} hasPick={count > 0} />
      <AnimationList unnamed={unnamed} onNaming={setUnnamed} onPick={picking.pickAndShow} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tools: { flexDirection: 'row', gap: 4 },
  tool: { flex: 1, minHeight: 62, paddingVertical: 4 },
  section: { alignSelf: 'center' },
});
