import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TYPE_SCALE } from '../constants/designTokens.js';
import { usePalette } from '../hooks/useStyles.js';

// Text that follows typing or a drag is read out once, when it comes to rest.
const REST_MS = 400;

// Android would flatten away a View that draws nothing.
const LIVE_REGION = { 'aria-live': 'polite', collapsable: false };

/** `kind` is a step of the type scale, and `tone` a colour of the palette. */
export default function AppText({ kind = 'body', tone = 'ink', style, ...props }) {
  const palette = usePalette();
  return <Text {...props} style={[TYPE_SCALE[kind], { color: palette[tone] }, style]} />;
}

/**
 * Has screen readers say `text` when it appears or changes. iOS is told outright. Android watches
 * a region, so spread the result on the View, never the Text, that shows the words.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text || Platform.OS !== 'ios') return undefined;
    const say = () => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    const timer = setTimeout(say, REST_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return LIVE_REGION;
}

/** An AppText of one string, which screen readers say when it appears or changes. */
export function LiveText(props) {
  return (
    <View {...useAnnouncement(props.children)}>
      <AppText {...props} />
    </View>
  );
}

/** Makes a row as tall as so many `lines` at the system's text size. `gap` is the row's own. */
export function Strut({ kind, lines, gap }) {
  return (
    <AppText
      aria-hidden
      kind={kind}
      style={{ width: 8, marginLeft: -8 - gap, marginVertical: 7.5 }}
    >
      {Array(lines).fill('\u00a0').join('\n')}
    </AppText>
  );
}
