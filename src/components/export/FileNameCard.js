import { StyleSheet } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import TextWell from '../TextWell.js';

export default function FileNameCard({ stem, plan, locked, onChange }) {
  const t = useTranslator();
  const ends = new Set([plan.files[0].name, plan.files.at(-1).name]);
  return (
    <Card style={styles.card}>
      <TextWell
        mono
        icon="pencil-outline"
        label={t('export.stem')}
        placeholder={plan.stem}
        value={stem}
        readOnly={locked}
        onChangeText={onChange}
      />
      <AppText kind="code" tone="muted" style={styles.names}>
        {[...ends].join(' … ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, padding: 12 }, names: { marginHorizontal: 4 } });
