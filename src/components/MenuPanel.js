import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Overlay from './Overlay.js';
import BottomPanel from './BottomPanel.js';
import Tappable from './Tappable.js';

/** A sheet of `items`, { label, icon, tone, checked, onPress }, that closes on a choice. */
export default function MenuPanel({ title, items, onClose }) {
  return (
    <Overlay style={styles.screen} contentContainerStyle={styles.holder} onDismiss={onClose}>
      <BottomPanel title={title} onClose={onClose}>
        {items.map(({ label, icon, tone, checked, onPress }) => (
          <Tappable
            key={label}
            role={checked === undefined ? 'button' : 'radio'}
            aria-checked={checked}
            style={styles.item}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} tone={tone} />
            <AppText kind={checked ? 'row' : 'body'} tone={tone} style={styles.label}>
              {label}
            </AppText>
            {checked && <Icon name="checkmark-circle" tone="onWash" />}
          </Tappable>
        ))}
      </BottomPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  holder: { width: '100%', maxWidth: 480, maxHeight: '95%', borderRadius: RADIUS.panel },
  item: { flexDirection: 'row', gap: 20, paddingHorizontal: 12, borderRadius: RADIUS.field },
  label: { flex: 1, marginVertical: 4, fontSize: 15 },
});
