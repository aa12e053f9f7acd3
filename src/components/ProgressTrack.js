import { View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';
import { useTranslator } from '../hooks/useKerf.js';
import { usePalette } from '../hooks/useStyles.js';

const TRACK = { height: 8, borderRadius: 4 };

export default function ProgressTrack({ label, share }) {
  const value = { progress: share, 'aria-valuenow': Math.round(share * 100) };
  return (
    <View style={TRACK}>
      <ProgressBar aria-label={label} {...value} style={TRACK} fillStyle={TRACK} />
    </View>
  );
}

export function Spinner(props) {
  const t = useTranslator();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('common.working')} color={palette.star} {...props} />;
}
