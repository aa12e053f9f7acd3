import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { PREVIEW_BACKGROUNDS } from '../../constants/choices.js';
import { MAX_FPS, MIN_FPS } from '../../constants/limits.js';
import { TOUCH } from '../../constants/tokens.js';
import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import PillToggle from '../PillToggle.js';
import RoundButton from '../RoundButton.js';

export default function PlaybackCard() {
  const t = useTranslator();
  const palette = usePalette();
  const { fps, previewBg } = useEditor((state) => state.project);
  const { setFps, setFields } = useEditorActions();

  // A thumb cannot land on one step in sixty.
  const nudge = (icon, name, by, limit) => (
    <RoundButton
      icon={icon}
      label={t(`preview.${name}`)}
      disabled={fps === limit}
      onPress={() => setFps(fps + by)}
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
        <Slider
          aria-label={t('preview.speed')}
          aria-valuenow={fps}
          minimumValue={MIN_FPS}
          maximumValue={MAX_FPS}
          step={1}
          value={fps}
          tapToSeek
          minimumTrackTintColor={palette.highlight}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.highlight}
          style={styles.slider}
          onValueChange={setFps}
        />
        {nudge('add', 'faster', 1, MAX_FPS)}
      </View>
      <PillToggle
        label={t('preview.background')}
        options={PREVIEW_BACKGROUNDS}
        labelOf={(ground) => t(`preview.backgrounds.${ground}`)}
        value={previewBg}
        onChange={(chosen) => setFields({ previewBg: chosen })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  head: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  sliderRow: { flexDirection: 'row', marginHorizontal: -8, marginBottom: 2 },
  slider: { flex: 1, height: TOUCH },
});
