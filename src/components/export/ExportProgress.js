import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText, { LiveText } from '../AppText.js';
import Card from '../Card.js';
import ProgressTrack, { Spinner } from '../ProgressTrack.js';
import WideButton from '../WideButton.js';

export default function ExportProgress({ store, onCancel }) {
  const t = useTranslator();
  const { step, done, total } = useStore(store);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`export.${step}`, { done, total });

  return (
    <Card floating style={styles.card}>
      {total > 0 ? (
        <AppText kind="row">{label}</AppText>
      ) : (
        <View style={styles.waiting}>
          <LiveText kind="row">{label}</LiveText>
          <Spinner />
        </View>
      )}
      <ProgressTrack label={label} share={total > 0 ? done / total : 0} />
      <WideButton variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  waiting: { flexDirection: 'row', justifyContent: 'space-between' },
});
