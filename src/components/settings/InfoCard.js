import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import Tappable from '../Tappable.js';

/** A row of Settings. With `onPress` it is a button. */
export default function InfoCard({ icon, title, detail, ...pressProps }) {
  const Row = pressProps.onPress ? Tappable : View;
  return (
    <Card>
      <Row {...pressProps} style={styles.row}>
        <IconTile icon={icon} tone="ink" size={44} />
        <View style={styles.text}>
          <AppText kind="row">{title}</AppText>
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        </View>
        {pressProps.onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
});
