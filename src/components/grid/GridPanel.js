import { StyleSheet, View } from 'react-native';
import { GRID_MODES } from '../../constants/choices.js';
import { useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { includedCount, switchMode } from '../../slicing/index.js';
import AppText from '../AppText.js';
import BottomPanel from '../BottomPanel.js';
import Callout from '../Callout.js';
import PillToggle from '../PillToggle.js';
import WideButton from '../WideButton.js';
import GridChips from './GridChips.js';
import GridFields from './GridFields.js';
import { describeFrames, describeReview, nameFix } from './gridWording.js';

const MOODS = { good: 'good', neutral: 'neutral', warning: 'bad' };

function Verdict({ review, onFix }) {
  const t = useTranslator();
  const { problem, tone, fix, layout } = review;
  return (
    <Callout
      steady
      mood={problem ? 'bad' : MOODS[tone]}
      text={describeReview(t, review)}
      action={fix && { label: nameFix(t, layout.grid, fix), onPress: () => onFix(fix) }}
    />
  );
}

function Footer({ review, ready, onApply }) {
  const t = useTranslator();
  const { layout } = review;
  return (
    <View style={styles.footer}>
      <View style={styles.totals}>
        <AppText kind="row" tone={layout ? 'ink' : 'muted'} numberOfLines={1}>
          {layout ? t('count.frames', { count: includedCount(layout) }) : t('grid.noFrames')}
        </AppText>
        <AppText kind="detail" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          {layout ? describeFrames(t, layout) : '—'}
        </AppText>
      </View>
      <WideButton
        label={t('grid.apply')}
        disabled={!layout || !ready}
        style={styles.apply}
        onPress={() => onApply(layout)}
      />
    </View>
  );
}

export default function GridPanel({ flow, ...placement }) {
  const t = useTranslator();
  const { sheet } = useOpenProject();
  const { draft, review, fitting } = flow;
  return (
    <BottomPanel
      {...placement}
      title={t('tools.grid')}
      accessory={
        <PillToggle
          label={t('grid.mode')}
          options={GRID_MODES}
          labelOf={(mode) => t(`grid.modes.${mode}`)}
          value={draft.mode}
          onChange={(mode) => flow.change(switchMode(sheet, draft, mode))}
        />
      }
      notice={<Verdict review={review} onFix={flow.choose} />}
      footer={<Footer review={review} ready={!(fitting && review.pending)} onApply={flow.apply} />}
    >
      {/* Beside the canvas there is little height, and the main fields come first. */}
      {!placement.beside && <GridChips flow={flow} />}
      <GridFields flow={flow}>{placement.beside && <GridChips flow={flow} />}</GridFields>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  totals: { flex: 1 },
  apply: { minWidth: 112 },
});
