import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EDGE, RADIUS } from '../../constants/designTokens.js';
import { useEditor, useOpenProject, useTranslator } from '../../hooks/useKerf.js';
import { usePalette } from '../../hooks/useStyles.js';
import { MAX_ANIMATION_NAME } from '../../slicing/animations.js';
import AnimationTiles from '../preview/AnimationTiles.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';
import TextWell from '../TextWell.js';

const TILE = 48;
const PITCH = 228;
// Each block has one canvas, and only the blocks near the screen are mounted.
const BLOCK = 4;

/** The name is kept as it is typed, so none is lost. The field shows its cleaned form afterwards. */
function AnimationItem({ animation, place, focused, onFocused, onPick }) {
  const t = useTranslator();
  const { editor } = useOpenProject();
  const { changeAnimation, removeAnimation, endGesture } = editor.getState().actions;
  const { well } = usePalette();
  const [typed, setTyped] = useState(null);
  const field = useRef(null);
  const { name, frames } = animation;

  useEffect(() => {
    if (!focused) return;
    field.current.focus();
    onFocused(null);
  }, [focused, onFocused]);

  function type(text) {
    changeAnimation(place, { name: text });
    setTyped({ text, name: editor.getState().layout.animations[place].name });
  }

  function finish() {
    setTyped(null);
    endGesture();
  }

  return (
    <View role="group" aria-label={name} style={styles.item}>
      <Tappable
        aria-label={t('animations.pick', { name })}
        style={styles.tile}
        onPress={() => onPick(frames)}
      />
      <View style={[styles.well, { backgroundColor: well }]}>
        <TextWell
          ref={field}
          mono
          selectTextOnFocus
          label={t('animations.name', { number: place + 1 })}
          value={typed?.name === name ? typed.text : name}
          maxLength={MAX_ANIMATION_NAME}
          style={styles.name}
          onChangeText={type}
          onBlur={finish}
        />
        <RoundButton
          icon="trash-outline"
          iconSize={18}
          tone="muted"
          label={t('animations.remove', { name })}
          onPress={() => removeAnimation(place)}
        />
      </View>
    </View>
  );
}

/** The animations in a row that scrolls sideways. The one at `unnamed` takes the keyboard, once. */
export default memo(function AnimationList({ unnamed, onNaming, onPick }) {
  const t = useTranslator();
  const animations = useEditor((state) => state.layout.animations);
  const list = useRef(null);
  const blocks = useMemo(() => {
    const blockAt = (_, block) => animations.slice(block * BLOCK, (block + 1) * BLOCK);
    return Array.from({ length: Math.ceil(animations.length / BLOCK) }, blockAt);
  }, [animations]);

  useEffect(() => {
    if (unnamed !== null)
      list.current?.scrollToOffset({ offset: unnamed * PITCH, animated: false });
  }, [unnamed]);

  const renderBlock = ({ item: block, index }) => (
    <View style={styles.block}>
      <AnimationTiles animations={block} size={TILE} gap={PITCH - TILE} />
      {block.map((animation, slot) => {
        const place = index * BLOCK + slot;
        return (
          <AnimationItem
            // Unlike its name and place, an animation's first frame is its own while it is edited.
            key={animation.frames[0][0]}
            animation={animation}
            place={place}
            focused={place === unnamed}
            onFocused={onNaming}
            onPick={onPick}
          />
        );
      })}
    </View>
  );

  if (blocks.length === 0) return null;
  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t('animations.title')}
      data={blocks}
      renderItem={renderBlock}
      getItemLayout={(_, index) => ({
        index,
        offset: EDGE + index * BLOCK * PITCH,
        length: blocks[index].length * PITCH,
      })}
      initialNumToRender={1}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -EDGE },
  content: { paddingLeft: EDGE },
  block: { flexDirection: 'row' },
  item: {
    width: PITCH,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 4,
    paddingRight: EDGE,
  },
  tile: { width: TILE, height: TILE, borderRadius: RADIUS.field },
  well: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
  name: { flex: 1 },
});
