import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

const TRACK = { height: 8, borderRadius: 4 };

export default function ProgressTrack({ label, share }) {
  const value = { progress: share, 'aria-valuenow': Math.round(share * 100) };
  return (
    <View style={TRACK}>
      <ProgressBar aria-label={label} {...value} style={TRACK} fillStyle={TRACK} />
    </View>
  );
}
