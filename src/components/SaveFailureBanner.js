import { StyleSheet } from 'react-native';
import { EDGE } from '../constants/tokens.js';
import { useJob } from '../hooks/useJob.js';
import { useKerf, useSaveStatus, useTranslator } from '../hooks/useKerf.js';
import { useNotices } from '../hooks/useNotices.js';
import Callout from './Callout.js';

export default function SaveFailureBanner() {
  const t = useTranslator();
  const { autosave } = useKerf();
  const { run } = useJob();
  const notices = useNotices();
  if (useSaveStatus() !== 'failed') return null;

  const retry = () => run(() => autosave.flush().then(() => notices.success('save.saved')));
  return (
    <Callout
      mood="bad"
      text={t('save.banner')}
      action={{ label: t('common.retry'), onPress: retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: EDGE, marginBottom: 8 } });
