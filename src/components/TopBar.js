import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDGE } from '../constants/designTokens.js';
import { useGoBack, useScreenShape } from '../hooks/useScreen.js';
import { useJob } from '../hooks/useJob.js';
import { useKerf, useSaveStatus, useTranslator } from '../hooks/useKerf.js';
import { NOTICE_LINES, useNoticeRoom } from '../hooks/useNotices.js';
import AppText, { Strut } from './AppText.js';
import Callout from './Callout.js';
import RoundButton from './RoundButton.js';

const BACK = { icon: 'chevron-back', fill: 'well', family: 'back' };

const GAP = 12;
// How far a notice reaches beyond the titles, on each side.
const NOTICE_REACH = 8;

/** Once the save lands, the banner says so and stays, since its going would move the controls. */
function SaveBanner({ style }) {
  const t = useTranslator();
  const { autosave } = useKerf();
  const { run } = useJob();
  const failed = useSaveStatus() === 'failed';
  const [shown, setShown] = useState(failed);
  if (failed && !shown) setShown(true);
  if (!shown) return null;

  const retry = { label: t('common.retry'), onPress: () => run(autosave.flush) };
  const dismiss = { label: t('common.dismiss'), onPress: () => setShown(false) };
  const state = failed
    ? { mood: 'bad', text: t('save.banner'), action: retry }
    : { mood: 'good', text: t('save.recovered'), action: dismiss };
  return <Callout steady {...state} style={style} />;
}

/**
 * A screen's header. The first screen's is `large`, and has no way back. Notices stand over its
 * titles, the one place with no control.
 */
export default function TopBar({ title, subtitle, status, large, children }) {
  const t = useTranslator();
  const goBack = useGoBack();
  const inView = useIsFocused();
  const screen = useScreenShape();
  const titles = useRef(null);

  function offerRoom() {
    if (!inView) return;
    titles.current?.measureInWindow((x, _y, width, height) => {
      const room = { left: x - NOTICE_REACH, width: width + 2 * NOTICE_REACH, height };
      // A screen that has just been covered may have no size.
      if (width > 0) useNoticeRoom.setState(room);
    });
  }
  useEffect(offerRoom, [inView, screen.width]);

  return (
    <View style={styles.bar}>
      <Strut kind="notice" lines={NOTICE_LINES} gap={GAP} />
      {!large && <RoundButton {...BACK} label={t('common.back')} onPress={goBack} />}
      <View ref={titles} style={styles.titles} onLayout={offerRoom}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            kind={large ? 'title' : 'header'}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.title}
          >
            {title}
          </AppText>
          {status}
        </View>
        {subtitle && (
          <AppText kind="detail" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {inView && screen.sideways && <SaveBanner style={styles.bannerBeside} />}
      {children}
      {inView && !screen.sideways && <SaveBanner style={styles.bannerBelow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingHorizontal: EDGE,
  },
  titles: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  bannerBeside: { flex: 1.4, maxWidth: 390 },
  bannerBelow: { width: '100%', marginBottom: 8 },
});
