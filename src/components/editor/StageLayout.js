import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles.js';
import { useScreenShape } from '../../hooks/useScreen.js';

const PANEL_SHARE = 0.68;
const ROOMY_PANEL = { below: 310, beside: 260 };
const LOW_SCREEN = 480;
const OFFER_SHARE = 0.42;
const DOCK_WIDTH = 440;

/** The toolbar's room. Where an offer may come beside it, that is kept free, so it never moves. */
export function useDock() {
  const { width, height, sideways } = useScreenShape();
  const offerBeside = sideways && height < LOW_SCREEN;
  const room = offerBeside ? Math.floor(width * (1 - OFFER_SHARE)) : width;
  return { offerBeside, width: Math.min(DOCK_WIDTH, room) };
}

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
  const { offerBeside, width } = useDock();
  const dock = [styles.dock, { paddingBottom: Math.max(bottom, 12) }];
  const besideOffer = offerBeside && { alignSelf: 'flex-start', maxWidth: width };

  return (
    <View
      style={[styles.stage, beside && styles.sideBySide]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {canvas}
      <View style={styles.work}>
        {area}
        {!panel && (
          <View style={[dock, besideOffer]}>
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
    dock: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: DOCK_WIDTH,
      gap: 8,
      paddingHorizontal: 8,
    },
    below: { maxHeight: `${PANEL_SHARE * 100}%` },
    side: { width: '50%', minWidth: 320, maxWidth: 390 },
    sideOffer: { alignSelf: 'flex-end', width: `${OFFER_SHARE * 100}%`, maxWidth: 340 },
  });
