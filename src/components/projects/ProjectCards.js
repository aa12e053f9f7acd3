import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState, FlatList, StyleSheet, View } from 'react-native';
import { EDGE } from '../../constants/designTokens.js';
import ProjectCard from './ProjectCard.js';

const GAP = 10;
const ROOM_FOR_ADD_BUTTON = 96;
const SCROLL_RETRY_MS = 50;

/**
 * The time at which the list last changed or came into view. It does not tick, since an age that
 * took a second line would move the cards below.
 */
function useTimeShown(inView, projects) {
  const [now, setNow] = useState(Date.now);
  useLayoutEffect(() => {
    const renew = () => setNow(Date.now());
    const subscription = AppState.addEventListener('change', renew);
    if (inView) renew();
    return () => subscription.remove();
  }, [inView, projects]);
  return now;
}

/** The props of a FlatList that scrolls to `row` once it is in view, unless `row` is negative. */
function useScrollTo(row, inView, onArrived) {
  const list = useRef(null);
  const missed = useRef(false);
  const arrive = useEffectEvent(onArrived);

  useEffect(() => {
    if (row < 0 || !inView) return;
    const timer = setInterval(() => {
      missed.current = false;
      // The first row comes with the banner above it.
      if (row === 0) list.current.scrollToOffset({ offset: 0, animated: false });
      else list.current.scrollToIndex({ index: row, viewPosition: 0.3, animated: false });
      if (!missed.current) arrive();
    }, SCROLL_RETRY_MS);
    return () => clearInterval(timer);
  }, [row, inView]);

  return {
    ref: list,
    onScrollBeginDrag: onArrived,
    // Cards differ in height, so a far one has no known place until those above it are laid out.
    onScrollToIndexFailed({ index, averageItemLength }) {
      missed.current = true;
      list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}

/** `wanted` is the place of a card to bring into view, or -1. */
export default function ProjectCards({ projects, columns, header, wanted, onShown, onAction }) {
  const inView = useIsFocused();
  const now = useTimeShown(inView, projects);
  const scrolling = useScrollTo(Math.floor(wanted / columns), inView, onShown);
  const cell = [styles.cell, { width: `${100 / columns}%` }];

  return (
    <FlatList
      {...scrolling}
      key={columns}
      numColumns={columns}
      data={projects}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      renderItem={({ item }) => (
        <View style={cell}>
          <ProjectCard project={item} now={now} onAction={onAction} />
        </View>
      )}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: EDGE - GAP / 2, paddingBottom: ROOM_FOR_ADD_BUTTON },
  cell: { padding: GAP / 2 },
});
