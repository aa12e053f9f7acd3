import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import RoundButton from '../RoundButton.js';

export default function TransportButtons({ playing, onToggle, onStep }) {
  const t = useTranslator();
  const stepButton = (icon, name, by) => (
    <RoundButton icon={icon} fill="well" label={t(`frame.${name}`)} onPress={() => onStep(by)} />
  );
  const action = playing ? 'pause' : 'play';

  return (
    <View style={styles.row}>
      {stepButton('play-skip-back', 'previous', -1)}
      <RoundButton
        icon={action}
        label={t(`preview.${action}`)}
        fill="highlight"
        tone="onHighlight"
        size={60}
        iconSize={26}
        onPress={onToggle}
      />
      {stepButton('play-skip-forward', 'next', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
});
