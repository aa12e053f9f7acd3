import BottomPanel from './BottomPanel.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import Overlay from './Overlay.js';

// Lines an item up under the panel's close button and title.
const ITEM = { gap: 20, paddingHorizontal: 12 };

/** A panel of `items`, { label, icon, tone, checked, onPress }, that closes on a choice. */
export default function MenuPanel({ title, items, onClose }) {
  return (
    <Overlay docked maxWidth={480} onDismiss={onClose}>
      <BottomPanel title={title} onClose={onClose}>
        {items.map(({ label, icon, tone, checked, onPress }) => (
          <ListRow
            key={label}
            role={checked === undefined ? 'button' : 'radio'}
            aria-checked={checked}
            title={label}
            kind={checked ? 'row' : 'body'}
            tone={tone}
            leading={<Icon name={icon} tone={tone} />}
            trailing={checked && <Icon name="checkmark-circle" tone="onWash" />}
            style={ITEM}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </BottomPanel>
    </Overlay>
  );
}
