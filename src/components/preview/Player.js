import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/tokens.js';
import { useEditor } from '../../hooks/useKerf.js';
import { usePlayback } from './usePlayback.js';
import { commonBox } from '../../slicing/index.js';
import FrameStrip from './FrameStrip.js';
import PlaybackCard from './PlaybackCard.js';
import PreviewStage from './PreviewStage.js';
import TransportButtons from './TransportButtons.js';

export default function Player({ frames, beside }) {
  const fps = useEditor((state) => state.project.fps);
  const box = useMemo(() => commonBox(frames), [frames]);
  const { playhead, playing, toggle, step, pauseAt } = usePlayback({ count: frames.length, fps });

  return (
    <View style={[styles.player, beside && styles.sideBySide]}>
      <PreviewStage frames={frames} box={box} playhead={playhead} />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.scroller, beside && styles.side]}
        contentContainerStyle={styles.controls}
      >
        <FrameStrip frames={frames} box={box} playhead={playhead} onPick={pauseAt} />
        <TransportButtons playing={playing} onToggle={toggle} onStep={step} />
        <PlaybackCard />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, rowGap: 12, columnGap: EDGE, padding: EDGE, paddingTop: 0 },
  sideBySide: { flexDirection: 'row' },
  // It reaches into the gutters, so that the card's shadow is not cut off.
  scroller: { flexGrow: 0, margin: -EDGE, marginTop: 0 },
  side: { width: '55%', maxWidth: 390 },
  controls: { gap: 12, padding: EDGE, paddingTop: 0 },
});
