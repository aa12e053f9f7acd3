import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import PillChip from '../PillChip.js';
import { SwitchRow } from '../ListRow.js';

export default function FolderCard({ path, inSubfolder, locked, onChange, onSubfolder }) {
  const t = useTranslator();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="folder-outline" tone="muted" />
        <AppText kind={path ? 'number' : 'body'} style={styles.path}>
          {path || t('export.chosenFolder')}
        </AppText>
        <PillChip label={t('export.change')} disabled={locked} onPress={onChange} />
      </View>
      <SwitchRow
        label={t('export.inSubfolder')}
        value={inSubfolder}
        disabled={locked}
        onChange={onSubfolder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  path: { flex: 1, fontSize: 14 },
});
