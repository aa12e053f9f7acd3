import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles.js';
import { useScreenShape } from '../../hooks/useScreen.js';

const PANEL_SHARE = 0.68;
const ROOMY_PANEL = { below: 310, beside: 260 };
const LOW_STAGE = 420;

/**
 * Shares the stage between the visible `area`, and either `panel({ beside, cramped })` or the
 * `offer` and `toolbar`. The `canvas` lies under them all, so its surface is never resized.
 */
export default function StageLayout({ canvas, area, panel, offer, toolbar }) {
  const styles = useStyles(stylesFor);
  const beside = useScreenShape().sideways;
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(Infinity);
  const cramped = beside ? height < ROOMY_PANEL.beside : height * PANEL_SHARE < ROOMY_PANEL.below;
  const offerBeside = beside && height < LOW_STAGE;
  const dock = [styles.dock, { paddingBottom: Math.max(bottom, 12) }];

  return (
    <View
      style={[styles.stage, beside && styles.sideBySide]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {canvas}
      <View style={styles.work}>
        {area}
        {!panel && (
          <View style={dock}>
            {!offerBeside && offer}
            {toolbar}
          </View>
        )}
      </View>
      {panel && (
        <View style={beside ? styles.side : styles.below}>{panel({ beside, cramped })}</View>
      )}
      {!panel && offerBeside && offer && <View style={[dock, styles.sideOffer]}>{offer}</View>}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.stage },
    sideBySide: { flexDirection: 'row' },
    work: { flex: 1 },
    dock: { alignSelf: 'center', width: '100%', maxWidth: 440, gap: 8, paddingHorizontal: 8 },
    below: { maxHeight: `${PANEL_SHARE * 100}%` },
    side: { width: '50%', minWidth: 320, maxWidth: 390 },
    sideOffer: { alignSelf: 'flex-end', width: '42%', maxWidth: 340 },
  });
