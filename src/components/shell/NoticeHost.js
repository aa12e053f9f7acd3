import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { EDGE } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';

// Notices hang under the header, so that they never cover Back.
const HEADER_HEIGHT = 64;

function Notice({ icon, tone, props, isVisible, hide }) {
  const t = useTranslator();
  if (!isVisible) return null;
  return (
    <View style={styles.frame}>
      <Card floating role="alert" aria-live="polite" style={styles.notice}>
        <Icon name={icon} tone={tone} />
        <AppText style={styles.text}>{props.word(t)}</AppText>
        <RoundButton
          icon="close"
          tone="muted"
          label={t('common.hideNotice')}
          onPress={() => hide()}
        />
      </Card>
    </View>
  );
}

const NOTICE_KINDS = {
  success: (toast) => <Notice {...toast} icon="checkmark-circle" tone="good" />,
  info: (toast) => <Notice {...toast} icon="information-circle" tone="secondInk" />,
  error: (toast) => <Notice {...toast} icon="alert-circle" tone="bad" />,
};

export default function NoticeHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={NOTICE_KINDS} topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, paddingHorizontal: EDGE },
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  text: { flex: 1, marginLeft: 10, marginVertical: 12 },
});
