import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { fitZoom } from '../../utils/viewport.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';

const ZOOM_STEP = 2;

/** Fit and the zoom, which unfolds − and +. Fit is spelled out while it would show more, if `roomy`. */
export default function ZoomChip({ viewport, roomy }) {
  const t = useTranslator();
  const { content, view, area, fit, zoomBy } = viewport;
  const [{ percent, overflows }, setZoom] = useState({ percent: 0, overflows: false });
  const [open, setOpen] = useState(false);

  useAnimatedReaction(
    () => ({
      percent: Math.round(view.get().zoom * 100),
      overflows: view.get().zoom > fitZoom(content, area.get()) * 1.05,
    }),
    (now, before) => {
      const same = now.percent === before?.percent && now.overflows === before.overflows;
      if (!same) scheduleOnRN(setZoom, now);
    },
  );

  return (
    <>
      {open && (
        <RoundButton icon="remove" label={t('zoom.out')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
      )}
      {open && <RoundButton icon="add" label={t('zoom.in')} onPress={() => zoomBy(ZOOM_STEP)} />}
      <Tappable aria-label={t('zoom.fit')} style={styles.fit} onPress={() => fit()}>
        <Icon name="scan-outline" size={17} />
        {overflows && roomy && !open && (
          <AppText kind="control" maxFontSizeMultiplier={1.2}>
            {t('zoom.fit')}
          </AppText>
        )}
      </Tappable>
      <Tappable
        aria-label={t('zoom.level', { percent })}
        aria-expanded={open}
        style={styles.level}
        onPress={() => setOpen(!open)}
      >
        <AppText kind="code" maxFontSizeMultiplier={1.2}>{`${percent}%`}</AppText>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  fit: {
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: RADIUS.pill,
  },
  level: { paddingLeft: 4, paddingRight: 14, borderRadius: RADIUS.pill },
});
