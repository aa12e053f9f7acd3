import { ActivityIndicator } from 'react-native-paper';
import { useTranslator } from '../hooks/useKerf.js';
import { usePalette } from '../hooks/useStyles.js';

export default function Spinner(props) {
  const t = useTranslator();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('common.working')} color={palette.star} {...props} />;
}
