import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';

const ZOOM_STEP = 2;

export default function ZoomChip({ viewport }) {
  const t = useTranslator();
  const { view, fit, zoomBy } = viewport;
  const [percent, setPercent] = useState(0);
  const [open, setOpen] = useState(false);

  useAnimatedReaction(
    () => Math.round(view.get().zoom * 100),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPercent, current);
    },
  );

  return (
    <>
      {open && (
        <>
          <RoundButton icon="remove" label={t('zoom.out')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <Tappable style={styles.part} onPress={fit}>
            <AppText kind="control">{t('zoom.fit')}</AppText>
          </Tappable>
          <RoundButton icon="add" label={t('zoom.in')} onPress={() => zoomBy(ZOOM_STEP)} />
        </>
      )}
      <Tappable
        aria-label={t('zoom.level', { percent })}
        aria-expanded={open}
        style={styles.part}
        onPress={() => setOpen(!open)}
      >
        <Icon name="scan-outline" size={15} />
        <AppText kind="code">{`${percent}%`}</AppText>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', gap: 6, paddingHorizontal: 12, borderRadius: RADIUS.pill },
});
