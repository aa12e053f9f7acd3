import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EDGE, RADIUS, READABLE_WIDTH } from '../constants/designTokens.js';
import { useTranslator } from '../hooks/useKerf.js';
import { useStyles } from '../hooks/useStyles.js';
import { useStableCallback } from '../hooks/useStableCallback.js';
import AppText, { useAnnouncement } from './AppText.js';
import FormScroller from './FormScroller.js';
import RoundButton from './RoundButton.js';

const SWIPE_TO_CLOSE = 48;

/**
 * The bottom panel: a title with an `accessory`, a `notice`, a body that scrolls and a `footer`.
 * The notice grows upwards, so the body holds still under a finger.
 * `beside` stands it next to the canvas. When `cramped`, all of it scrolls.
 */
export default function BottomPanel(props) {
  const { title, subtitle, accessory, notice, footer, beside, cramped, onClose, children } = props;
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { bottom } = useSafeAreaInsets();
  const liveRegion = useAnnouncement([title, subtitle].join('\n'));

  const release = useStableCallback((event) => event.translationY > SWIPE_TO_CLOSE && onClose());
  const swipes = !beside && !cramped;
  const swipe = useMemo(
    () => Gesture.Pan().runOnJS(true).enabled(swipes).activeOffsetY(12).onEnd(release),
    [swipes, release],
  );

  const head = (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={!cramped && styles.inset}>
        {!beside && <View style={styles.handle} />}
        <View style={styles.head}>
          <RoundButton icon="close" fill="well" label={t('common.close')} onPress={onClose} />
          <View style={styles.heading}>
            <View {...liveRegion} style={[styles.titles, subtitle && styles.yielding]}>
              <AppText role="heading" aria-level={2} kind="header" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle && (
                <AppText kind="detail" tone="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            {accessory}
          </View>
        </View>
        {notice && <View style={styles.notice}>{notice}</View>}
      </View>
    </GestureDetector>
  );
  const foot = footer && <View style={[styles.foot, !cramped && styles.inset]}>{footer}</View>;

  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.panel, beside && styles.beside, { paddingBottom: Math.max(bottom, 12) }]}
    >
      {!cramped && head}
      <FormScroller contentStyle={styles.body}>
        {cramped && head}
        {children}
        {cramped && foot}
      </FormScroller>
      {!cramped && foot}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: READABLE_WIDTH,
      borderTopLeftRadius: RADIUS.panel,
      borderTopRightRadius: RADIUS.panel,
      backgroundColor: palette.card,
      boxShadow: palette.floatingShadow,
    },
    beside: { flex: 1, paddingTop: 4, borderTopRightRadius: 0 },
    inset: { paddingHorizontal: EDGE },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.line,
    },
    head: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
    heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    titles: { flexGrow: 1, maxWidth: '100%' },
    yielding: { flexBasis: 0 },
    notice: { paddingVertical: 4 },
    body: { gap: 6, paddingTop: 2 },
    foot: { paddingTop: 8 },
  });
