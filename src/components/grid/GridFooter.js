import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { cellCount } from '../../slicing/index.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import WideButton from '../WideButton.js';
import { describeMisfit, describeProblem, describeShape, nameRepair } from './gridWording.js';

function verdictOn(t, review, onRepair) {
  const { problem, fits, cutsArt, repair } = review;
  if (problem) return { mood: 'bad', text: describeProblem(t, problem) };
  if (fits) return { mood: 'good', text: t('grid.fitsExactly') };
  return {
    mood: cutsArt ? 'bad' : 'neutral',
    text: describeMisfit(t, review),
    action: repair && { label: nameRepair(t, repair), onPress: () => onRepair(repair.grid) },
  };
}

/** The verdict always has its row, so that the fields hold still under a finger. */
export default function GridFooter({ mode, review, onRepair, onApply }) {
  const t = useTranslator();
  const { grid } = review;
  return (
    <>
      <Callout {...verdictOn(t, review, onRepair)} />
      <View style={styles.row}>
        <View style={styles.totals}>
          <AppText kind="row" tone={grid ? 'ink' : 'muted'}>
            {grid ? t('count.frames', { count: cellCount(grid) }) : t('grid.noFrames')}
          </AppText>
          {grid && (
            <AppText kind="detail" tone="muted">
              {t(`grid.derived.${mode}`, { ...grid, ...describeShape(t, grid) })}
            </AppText>
          )}
        </View>
        <WideButton
          label={t('grid.apply')}
          disabled={!grid}
          style={styles.apply}
          onPress={() => onApply(grid)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  totals: { flex: 1 },
  apply: { minWidth: 112 },
});
