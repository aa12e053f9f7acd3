import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { cellCount, INCLUSION_RULES } from '../../slicing/index.js';
import AppText from '../AppText.js';
import DialogCard from '../DialogCard.js';
import NumberStepper from '../stepper/NumberStepper.js';

const CHOICES = [
  { name: 'only', variant: 'main', rule: INCLUSION_RULES.onlyRange },
  {
    name: 'add',
    variant: 'quiet',
    rule: (first, last) => INCLUSION_RULES.setRange(first, last, true),
  },
  {
    name: 'remove',
    variant: 'quiet',
    rule: (first, last) => INCLUSION_RULES.setRange(first, last, false),
  },
];

/** Starts as the selected frame and the rest of its row. */
export default function RangeDialog({ editor, onClose }) {
  const t = useTranslator();
  const { layout, selected, actions } = editor.getState();
  const { cols } = layout.grid;
  const max = cellCount(layout.grid) - 1;
  const [ends, setEnds] = useState({ from: selected, to: selected - (selected % cols) + cols - 1 });

  const first = Math.min(ends.from, ends.to);
  const last = Math.max(ends.from, ends.to);
  const valid = last <= max;

  const buttons = CHOICES.map(({ name, variant, rule }) => ({
    variant,
    sharesRow: variant === 'quiet',
    label: t(`range.${name}`),
    disabled: !valid,
    onPress() {
      actions.includeByRule(rule(first, last));
      onClose();
    },
  }));

  return (
    <DialogCard title={t('range.title')} actions={buttons} onDismiss={onClose}>
      <View style={styles.pair}>
        {Object.entries(ends).map(([end, value]) => (
          <NumberStepper
            key={end}
            label={t(`range.${end}`)}
            value={value}
            min={0}
            max={max}
            invalid={!(value <= max)}
            onChange={(next) => setEnds({ ...ends, [end]: next })}
          />
        ))}
      </View>
      <AppText kind="detail" tone={valid ? 'muted' : 'bad'}>
        {valid ? t('count.frames', { count: last - first + 1 }) : t('range.invalid', { max })}
      </AppText>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 6 },
});
