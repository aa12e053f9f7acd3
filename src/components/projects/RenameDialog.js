import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { nameProblem } from '../../utils/projectName.js';
import { LiveText } from '../AppText.js';
import DialogCard from '../DialogCard.js';
import TextWell from '../TextWell.js';

export default function RenameDialog({ project, onRename, onClose }) {
  const t = useTranslator();
  const [name, setName] = useState(project.name);
  const problem = nameProblem(name);
  const submit = () => problem || onRename(name);

  return (
    <DialogCard
      title={t('rename.title')}
      actions={[{ label: t('rename.save'), disabled: Boolean(problem), onPress: submit }]}
      onDismiss={onClose}
    >
      <TextWell
        autoFocus
        selectTextOnFocus
        label={t('rename.label')}
        // A portal would hand a `value` down one render late, which moves a phone's cursor.
        defaultValue={project.name}
        invalid={Boolean(problem)}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <LiveText kind="detail" tone={problem ? 'bad' : 'muted'}>
        {t(`rename.${problem ?? 'hint'}`, { limit: MAX_NAME_LENGTH })}
      </LiveText>
    </DialogCard>
  );
}
