import { useEffect, useState } from 'react';
import { useTranslator } from '../../hooks/useKerf.js';
import DialogCard from '../DialogCard.js';
import ProgressTrack from '../ProgressTrack.js';

// Most imports end sooner than this, and a dialog would only flash.
const PATIENCE_MS = 200;

export default function ImportProgress({ share, onCancel }) {
  const t = useTranslator();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!slow) return null;
  return (
    <DialogCard title={t('import.progress')} onDismiss={onCancel}>
      <ProgressTrack label={t('import.progress')} share={share} />
    </DialogCard>
  );
}
