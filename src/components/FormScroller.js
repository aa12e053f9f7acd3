import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EDGE } from '../constants/designTokens.js';

/** Scrolls its content, and keeps the focused field in view when the keyboard takes its room. */
export default function FormScroller({ fill, contentStyle, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const focused = useRef(null);

  function revealFocused({ nativeEvent: { layout } }) {
    if (!focused.current?.isFocused?.()) return;
    focused.current.measureLayout(content.current, (_x, y, _width, height) => {
      scroller.current?.scrollTo({ y: Math.max(0, y - (layout.height - height) / 2) });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={!fill && styles.snug}
      onLayout={revealFocused}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, contentStyle]}
        onFocus={({ target }) => {
          focused.current = target;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  content: { paddingHorizontal: EDGE },
});
