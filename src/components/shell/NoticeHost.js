import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTranslator } from '../../hooks/useKerf.js';
import { useNoticeRoom } from '../../hooks/useNotices.js';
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

const takeRoom = (height) => useNoticeRoom.setState({ height });

function Notice({ icon, tone, word, onDetails }) {
  const t = useTranslator();
  const { left, width } = useNoticeRoom();
  const hide = () => Toast.hide();
  useEffect(() => () => takeRoom(0), []);

  function openDetails() {
    hide();
    onDetails();
  }

  const text = <AppText kind="detail">{word(t)}</AppText>;
  return (
    <View
      style={[styles.frame, { left, width }]}
      onLayout={({ nativeEvent }) => takeRoom(nativeEvent.layout.height)}
    >
      <Card role="alert" {...useAnnouncement(word(t))} style={styles.notice}>
        <Icon name={icon} size={18} tone={tone} />
        {onDetails ? (
          <Tappable style={styles.words} onPress={openDetails}>
            {text}
            <AppText kind="control" tone="onWash">
              {t('common.details')}
            </AppText>
          </Tappable>
        ) : (
          <View style={styles.words}>{text}</View>
        )}
        <RoundButton icon="close" tone="muted" label={t('common.hideNotice')} onPress={hide} />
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
  frame: { alignSelf: 'flex-start', maxWidth: 520, paddingVertical: 4 },
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  words: {
    flex: 1,
    minHeight: 50,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: 8,
    paddingVertical: 6,
  },
});
