import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../constants/designTokens.js';
import { MAX_TOLERANCE } from '../../constants/limits.js';
import { useArtMap } from '../../hooks/useArtMap.js';
import { useEditorActions, useProject, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { useStyles } from '../../hooks/useStyles.js';
import { paintedBackground } from '../../slicing/cutout/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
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
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.swatch, { backgroundColor: first }]}
    >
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
function Removal({ background, disabled }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const notices = useNotices();
  const { removeBackground } = useProject();
  const { setFields } = useEditorActions();
  const { working, failed } = useCutout();
  useEffect(() => void (failed && notices.error('cutout.failed')), [failed, notices]);

  return (
    <>
      <View style={styles.row}>
        {working && <Spinner style={styles.spinner} />}
        {failed && <Icon name="alert-circle" size={SWATCH} tone="bad" />}
        {!working && !failed && <Swatch colors={background.colors} />}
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
    </>
  );
}

/**
 * Shown for a sheet with a background. On a screen that opens before that is known, the card takes
 * its room at once and keeps it, so the answer moves no control.
 */
export default function RemoveBackground({ disabled }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const map = useArtMap();
  const [wasKnown] = useState(Boolean(map));
  const background = map && paintedBackground(map);
  if (wasKnown && !background) return null;

  return (
    <Card style={styles.card}>
      {background ? (
        <Removal background={background} disabled={disabled} />
      ) : (
        <View style={styles.row}>
          {map ? (
            <Icon name="checkmark" size={SWATCH} tone="muted" />
          ) : (
            <Spinner style={styles.spinner} />
          )}
          <AppText tone="muted" numberOfLines={1} style={styles.grow}>
            {t(map ? 'cutout.none' : 'cutout.looking')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    card: { paddingHorizontal: 16, paddingVertical: 6 },
    row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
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
  });
