import { StyleSheet, View } from 'react-native';
import { PREVIEW_BACKGROUNDS } from '../../constants/choices.js';
import { MAX_FPS, MIN_FPS } from '../../constants/limits.js';
import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { ANIMATION_MODES } from '../../slicing/animations.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import PillToggle from '../PillToggle.js';
import RoundButton from '../RoundButton.js';
import ValueSlider from '../ValueSlider.js';

/** The speed and mode of the animation at a place in the layout or, with none, the project's speed. */
export default function PlaybackCard({ animation, fps, mode }) {
  const t = useTranslator();
  const ground = useEditor((state) => state.project.previewBg);
  const { setFps, setFields, changeAnimation, endGesture } = useEditorActions();
  const setSpeed = (wanted) =>
    animation === undefined ? setFps(wanted) : changeAnimation(animation, { fps: wanted });

  // A thumb cannot land on one step in sixty.
  const nudge = (icon, name, by, limit) => (
    <RoundButton
      icon={icon}
      label={t(`preview.${name}`)}
      disabled={fps === limit}
      onPress={() => {
        setSpeed(fps + by);
        endGesture();
      }}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <AppText kind="row">{t('preview.speed')}</AppText>
        <AppText kind="number">{t('preview.fps', { fps })}</AppText>
      </View>
      <View style={styles.sliderRow}>
        {nudge('remove', 'slower', -1, MIN_FPS)}
        <ValueSlider
          label={t('preview.speed')}
          value={fps}
          valueText={t('preview.fps', { fps })}
          min={MIN_FPS}
          max={MAX_FPS}
          style={styles.slider}
          onChange={setSpeed}
          onSettle={endGesture}
        />
        {nudge('add', 'faster', 1, MAX_FPS)}
      </View>
      <View style={styles.toggles}>
        {mode && (
          <PillToggle
            label={t('preview.mode')}
            options={ANIMATION_MODES}
            labelOf={(option) => t(`preview.modes.${option}`)}
            value={mode}
            onChange={(chosen) => changeAnimation(animation, { mode: chosen })}
          />
        )}
        <PillToggle
          label={t('preview.background')}
          options={PREVIEW_BACKGROUNDS}
          labelOf={(option) => t(`preview.backgrounds.${option}`)}
          value={ground}
          onChange={(previewBg) => setFields({ previewBg })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  head: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  sliderRow: { flexDirection: 'row', marginHorizontal: -8, marginBottom: 2 },
  slider: { flex: 1 },
  toggles: { gap: 8 },
});
