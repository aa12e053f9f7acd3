import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EDGE } from '../constants/designTokens.js';
import { useGoBack } from '../hooks/useScreen.js';
import { useJob } from '../hooks/useJob.js';
import { useKerf, useSaveStatus, useTranslator } from '../hooks/useKerf.js';
import { useNoticeRoom, useNotices } from '../hooks/useNotices.js';
import AppText from './AppText.js';
import Callout from './Callout.js';
import RoundButton from './RoundButton.js';

const BACK = { icon: 'chevron-back', fill: 'well', family: 'back' };

function SaveFailureBanner() {
  const t = useTranslator();
  const { autosave } = useKerf();
  const { run } = useJob();
  const notices = useNotices();
  if (useSaveStatus() !== 'failed') return null;

  const retry = () => run(() => autosave.flush().then(() => notices.success('save.saved')));
  const action = { label: t('common.retry'), onPress: retry };
  return <Callout mood="bad" text={t('save.banner')} action={action} style={styles.banner} />;
}

/**
 * A screen's header. The first screen's is `large`, and has no way back. Notices stand over its
 * titles, the one place with no control, and it grows to hold a long one.
 */
export default function TopBar({ title, subtitle, status, large, children }) {
  const t = useTranslator();
  const goBack = useGoBack();
  const inView = useIsFocused();
  const screen = useWindowDimensions();
  const titles = useRef(null);
  const minHeight = useNoticeRoom(({ height }) => (inView ? height : 0));

  function offerRoom() {
    if (!inView) return;
    titles.current?.measureInWindow((left, _top, width) => useNoticeRoom.setState({ left, width }));
  }
  useEffect(offerRoom, [inView, screen]);

  return (
    <>
      <View style={{ minHeight }}>
        <View style={styles.bar}>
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
          {children}
        </View>
      </View>
      {inView && <SaveFailureBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: EDGE },
  titles: { flex: 1, minHeight: 60, justifyContent: 'center', paddingVertical: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  banner: { marginHorizontal: EDGE, marginBottom: 8 },
});
