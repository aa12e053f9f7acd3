import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/designTokens.js';
import { useEditor, useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { useScreenShape } from '../../hooks/useScreen.js';
import { playingOrder } from '../../slicing/animations.js';
import PillChip, { ChipRail } from '../PillChip.js';
import RoundButton from '../RoundButton.js';
import FrameStrip from './FrameStrip.js';
import PlaybackCard from './PlaybackCard.js';
import PreviewStage from './PreviewStage.js';
import RemoveBackground from './RemoveBackground.js';
import { usePlayback } from './usePlayback.js';

// On a screen shorter than this, the controls scroll sooner to leave the stage half of it.
const SHORT_SCREEN = 700;

function ReelChips({ reels, chosen, onChoose }) {
  const t = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('preview.animations')}>
      <ChipRail>
        {reels.map((reel, place) => (
          <PillChip
            key={place}
            role="radio"
            label={reel.name ?? t('preview.all')}
            checked={reel === chosen}
            onPress={() => onChoose(reel)}
          />
        ))}
      </ChipRail>
    </View>
  );
}

function Transport({ playback, count }) {
  const t = useTranslator();
  const action = playback.state === 'playing' ? 'pause' : 'play';
  const stepButton = (icon, name, by) => (
    <RoundButton
      icon={icon}
      fill="well"
      label={t(`frame.${name}`)}
      onPress={() => playback.pauseAt((playback.playhead.getState().place + by + count) % count)}
    />
  );

  return (
    <View style={styles.transport}>
      {stepButton('play-skip-back', 'previous', -1)}
      <RoundButton
        icon={action}
        label={t(`preview.${action}`)}
        fill="highlight"
        tone="onHighlight"
        size={56}
        iconSize={26}
        onPress={playback[action]}
      />
      {stepButton('play-skip-forward', 'next', 1)}
    </View>
  );
}

/** Whoever pauses on a frame and goes back has come to mend it. */
function useSelectionOnLeaving({ state, playhead }, frames) {
  const navigation = useNavigation();
  const { select } = useEditorActions();
  useEffect(() => {
    if (state !== 'paused') return undefined;
    const selectShown = () => select(frames[playhead.getState().place].index);
    return navigation.addListener('beforeRemove', selectShown);
  }, [navigation, select, state, playhead, frames]);
}

export default function Player({ reels, reel, onChoose }) {
  const { frames, animation } = reel;
  const fps = useEditor(({ project, layout }) => (layout.animations[animation] ?? project).fps);
  const mode = useEditor(({ layout }) => layout.animations[animation]?.mode);
  const order = useMemo(() => playingOrder(frames.length, mode), [frames, mode]);
  const playback = usePlayback({ order, fps, repeats: mode !== 'once' });
  useSelectionOnLeaving(playback, frames);
  const { height, sideways: beside } = useScreenShape();
  const maxHeight = height < SHORT_SCREEN ? '49%' : '58%';

  return (
    <View style={[styles.player, beside && styles.sideBySide]}>
      <PreviewStage reel={reel} playhead={playback.playhead} />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.scroller, beside ? styles.side : { maxHeight }]}
        contentContainerStyle={styles.controls}
      >
        {reels.length > 1 && <ReelChips reels={reels} chosen={reel} onChoose={onChoose} />}
        <FrameStrip reel={reel} playhead={playback.playhead} onPick={playback.pauseAt} />
        <Transport playback={playback} count={frames.length} />
        <PlaybackCard animation={animation} fps={fps} mode={mode} />
        <RemoveBackground />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, rowGap: 10, columnGap: EDGE, padding: EDGE, paddingTop: 0 },
  sideBySide: { flexDirection: 'row' },
  // It reaches into the gutters, so that the cards' shadows are not cut off.
  scroller: { flexGrow: 0, margin: -EDGE, marginTop: 0 },
  side: { width: '50%', maxWidth: 390 },
  controls: { gap: 10, padding: EDGE, paddingTop: 0 },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
});
