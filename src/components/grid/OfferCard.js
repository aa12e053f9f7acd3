import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText, { useAnnouncement } from '../AppText.js';
import Card from '../Card.js';
import RoundButton from '../RoundButton.js';
import WideButton from '../WideButton.js';

/** Something Kerf could do, but never does unasked. `actions` are the props of its buttons. */
export default function OfferCard({ badge, title, detail, actions, onDismiss, children }) {
  const t = useTranslator();
  return (
    <Card floating role="status" {...useAnnouncement(`${title}. ${detail}`)} style={styles.card}>
      <View style={styles.head}>
        {badge}
        <View style={styles.text}>
          <AppText kind="control">{title}</AppText>
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        </View>
        <RoundButton icon="close" tone="muted" label={t('common.dismiss')} onPress={onDismiss} />
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <WideButton key={action.label} {...action} style={styles.action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 12, paddingTop: 6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -8 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
