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

/**
 * Shares the stage between the visible `area`, and either `panel({ beside, cramped })` or the
 * `offer` and `toolbar`. The `canvas` lies under them all, so its surface is never resized.
 */
export default function StageLayout({ canvas, area, panel, offer, toolbar }) {
  const styles = useStyles(stylesFor);
  const { sideways: beside, ...screen } = useScreenShape();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(Infinity);
  const cramped = beside ? height < ROOMY_PANEL.beside : height * PANEL_SHARE < ROOMY_PANEL.below;
  const offerBeside = beside && screen.height < LOW_SCREEN;
  const dock = [styles.dock, { paddingBottom: Math.max(bottom, 12) }];
  // An offer comes unasked, so its room is kept free: the toolbar must not move under a finger.
  const besideOffer = offerBeside && {
    alignSelf: 'flex-start',
    maxWidth: Math.min(DOCK_WIDTH, Math.floor(screen.width * (1 - OFFER_SHARE))),
  };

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
