import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ProgressTrack from '../ProgressTrack.js';
import WideButton from '../WideButton.js';

export default function ExportProgress({ job: { done, total }, onCancel }) {
  const t = useTranslator();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = done === 0 ? t('export.reading') : t('export.progress', { done, total });

  return (
    <Card floating style={styles.card}>
      <AppText kind="row">{label}</AppText>
      <ProgressTrack label={label} share={done / total} />
      <WideButton variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16 } });
