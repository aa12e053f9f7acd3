import { StyleSheet, View } from 'react-native';
import { MAX_TOLERANCE } from '../../constants/limits.js';
import {
  useEditorActions,
  useOpenProject,
  useProject,
  useTranslator,
} from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { useStyles } from '../../hooks/useStyles.js';
import { paintedBackground } from '../../slicing/cutout/index.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import RoundButton from '../RoundButton.js';
import { Spinner } from '../ProgressTrack.js';
import { SwitchRow } from '../ListRow.js';
import ValueSlider from '../ValueSlider.js';
import { useCutout } from './useCutout.js';

const SWATCH = 24;

function Swatch({ colors }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [first, second = first] = colors;
  const label = t('cutout.swatch', { colors: colors.join(', ').toUpperCase() });
  return (
    <View accessible role="img" aria-label={label} style={styles.swatch}>
      {[first, second, second, first].map((backgroundColor, place) => (
        <View key={place} style={[styles.square, { backgroundColor }]} />
      ))}
    </View>
  );
}

function Tolerance({ ofSheet, disabled }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { setFields } = useEditorActions();
  const tolerance = useProject().backgroundTolerance ?? ofSheet;
  const choose = (value) => setFields({ backgroundTolerance: value === ofSheet ? null : value });

  return (
    <View style={styles.row}>
      <AppText kind="control" tone="secondInk">
        {t('cutout.tolerance')}
      </AppText>
      <ValueSlider
        label={t('cutout.tolerance')}
        value={tolerance}
        // Far under the sheet's noise, every speck is a region of its own, and they fill the memory.
        min={Math.floor(ofSheet / 2)}
        max={MAX_TOLERANCE}
        disabled={disabled}
        style={styles.grow}
        onChange={choose}
      />
      <AppText kind="number" style={styles.number}>
        {tolerance}
      </AppText>
      <RoundButton
        icon="refresh"
        label={t('cutout.reset')}
        disabled={disabled || tolerance === ofSheet}
        onPress={() => choose(ofSheet)}
      />
    </View>
  );
}

/** The switch, with a slider where the background is not one exact colour. */
export default function RemoveBackground({ disabled }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { removeBackground } = useProject();
  const { setFields } = useEditorActions();
  const { working, failed } = useCutout();
  const map = useResolved(useOpenProject().art.map);
  const background = map && paintedBackground(map);
  if (!background) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {working ? <Spinner style={styles.spinner} /> : <Swatch colors={background.colors} />}
        <View style={styles.grow}>
          <SwitchRow
            label={t('cutout.remove')}
            value={removeBackground}
            disabled={disabled}
            onChange={(on) => setFields({ removeBackground: on })}
          />
        </View>
      </View>
      {removeBackground && background.kind !== 'key' && (
        <Tolerance ofSheet={background.tolerance} disabled={disabled} />
      )}
      {failed && <Callout mood="bad" text={t('cutout.failed')} style={styles.failure} />}
    </Card>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    card: { paddingHorizontal: 16, paddingVertical: 6 },
    row: { flexDirection: 'row', alignItems: 'center' },
    grow: { flex: 1, marginLeft: 10 },
    number: { minWidth: 36, textAlign: 'right' },
    spinner: { width: SWATCH },
    swatch: {
      width: SWATCH,
      height: SWATCH,
      flexDirection: 'row',
      flexWrap: 'wrap',
      overflow: 'hidden',
      borderRadius: 7,
      borderWidth: 1,
      borderColor: palette.muted,
    },
    square: { width: '50%', height: '50%' },
    failure: { marginBottom: 10 },
  });
