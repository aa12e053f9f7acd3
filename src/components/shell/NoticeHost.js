import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTranslator } from '../../hooks/useKerf.js';
import { hideNotice, NOTICE_LINES, useNoticeRoom } from '../../hooks/useNotices.js';
import AppText, { useAnnouncement } from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';

const MARKS = {
  success: { icon: 'checkmark-circle', tone: 'good' },
  info: { icon: 'information-circle', tone: 'secondInk' },
  error: { icon: 'alert-circle', tone: 'bad' },
};

const MARGIN = 2;

/**
 * It is as tall as the header, so it neither covers a control nor moves one. What does not fit
 * there, a long message or an error's `details`, opens in a dialog.
 */
function Notice({ icon, tone, word, details, ask }) {
  const t = useTranslator();
  const room = useNoticeRoom();
  const height = room.height - 2 * MARGIN;
  const message = word(t);
  const [overlong, setOverlong] = useState(null);

  const measure = ({ nativeEvent }) => nativeEvent.layout.height > height && setOverlong(message);
  const open = () =>
    ask({ title: t('common.details'), message, details, dismissLabel: t('common.close') });

  return (
    <View style={[styles.frame, room]}>
      <Card role="alert" {...useAnnouncement(message)} style={styles.notice}>
        <Icon name={icon} size={18} tone={tone} />
        {details || overlong === message ? (
          <Tappable style={[styles.words, { height }]} onPress={open}>
            <AppText kind="notice" numberOfLines={NOTICE_LINES - 1}>
              {message}
            </AppText>
            <AppText kind="smallControl" tone="onWash">
              {t('common.details')}
            </AppText>
          </Tappable>
        ) : (
          <View style={[styles.words, { height }]}>
            <AppText key={message} kind="notice" style={styles.whole} onLayout={measure}>
              {message}
            </AppText>
          </View>
        )}
        <RoundButton
          icon="close"
          tone="muted"
          label={t('common.hideNotice')}
          onPress={hideNotice}
        />
      </Card>
    </View>
  );
}

const draw = ({ isVisible, type, props }) => isVisible && <Notice {...props} {...MARKS[type]} />;
const NOTICE_KINDS = { success: draw, info: draw, error: draw };

export default function NoticeHost() {
  return <Toast config={NOTICE_KINDS} topOffset={useSafeAreaInsets().top} />;
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', maxWidth: 520, paddingVertical: MARGIN },
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, borderWidth: 0 },
  words: { flex: 1, alignItems: 'stretch', justifyContent: 'center', marginLeft: 8 },
  // Within the flow, a phone would measure the text no taller than its room.
  whole: { position: 'absolute', left: 0, right: 0 },
});
