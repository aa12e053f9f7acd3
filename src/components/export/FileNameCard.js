import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEditorActions, useProject, useTranslator } from '../../hooks/useKerf.js';
import { cleanStem, namesOf } from '../../slicing/fileNames.js';
import Card from '../Card.js';
import TextWell from '../TextWell.js';
import NameList from './NameList.js';

export default function FileNameCard({ plan, locked }) {
  const t = useTranslator();
  const { name, exportStem } = useProject();
  const { setFields } = useEditorActions();
  const [typed, setTyped] = useState(exportStem ?? name);
  const names = useMemo(() => namesOf(plan.files), [plan]);

  function change(text) {
    setTyped(text);
    // Without a stem of its own, a project's files follow its name.
    const stem = cleanStem(text);
    setFields({ exportStem: stem && stem !== cleanStem(name) ? stem : null });
  }

  return (
    <Card style={styles.card}>
      <TextWell
        mono
        icon="pencil-outline"
        label={t('export.stem')}
        placeholder={plan.stem}
        value={typed}
        readOnly={locked}
        onChangeText={change}
      />
      <NameList names={names} style={styles.names} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, padding: 12 }, names: { marginHorizontal: 4 } });
