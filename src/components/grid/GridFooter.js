import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { cellCount } from '../../slicing/index.js';
import AppText from '../AppText.js';
import WideButton from '../WideButton.js';
import { describeShape } from './gridWording.js';

export default function GridFooter({ grid, onApply }) {
  const t = useTranslator();
  return (
    <View style={styles.row}>
      <View style={styles.totals}>
        <AppText kind="row" tone={grid ? 'ink' : 'muted'}>
          {grid ? t('count.frames', { count: cellCount(grid) }) : t('grid.noFrames')}
        </AppText>
        {grid && (
          <AppText kind="detail" tone="muted">
            {t(`grid.derived.${grid.mode}`, { ...grid, ...describeShape(t, grid) })}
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  totals: { flex: 1 },
  apply: { minWidth: 112 },
});
