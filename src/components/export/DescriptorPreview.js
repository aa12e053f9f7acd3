import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { DESCRIPTOR_NAME } from '../../slicing/exportPlan.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

const INDENT = 14;
const MAX_NUMBERS = 12;

const valueText = (value) =>
  Array.isArray(value)
    ? `[${value.slice(0, MAX_NUMBERS).join(', ')}${value.length > MAX_NUMBERS ? ', …' : ''}]`
    : JSON.stringify(value);

// No-break spaces let a line wrap only between fields.
const fields = (object) =>
  Object.entries(object)
    .map(([key, value]) => `"${key}":\u00a0${valueText(value)}`)
    .join(', ');

const inline = (object) => `{\u00a0${fields(object)}\u00a0}`;

/** Each line as [depth, text]. Of a list, only the first item is spelled out. */
function linesOf(t, { version, image, fps, frames, animations }) {
  const list = (key, [first, ...rest], end) => [
    [1, `"${key}": [`],
    [2, inline(first) + (rest.length > 0 ? `,\n${t('export.more', { more: rest.length })}` : '')],
    [1, `]${end}`],
  ];
  return [
    [0, '{'],
    [1, `${fields({ version })},`],
    [1, `"image": ${inline(image)},`],
    [1, `${fields({ fps })},`],
    ...list('frames', frames, animations ? ',' : ''),
    ...(animations ? list('animations', animations, '') : []),
    [0, '}'],
  ];
}

export default function DescriptorPreview({ descriptor }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [open, setOpen] = useState(false);

  return (
    <View style={styles.well}>
      <Tappable aria-expanded={open} style={styles.heading} onPress={() => setOpen(!open)}>
        <AppText kind="control">{t('export.descriptor')}</AppText>
        <AppText kind="code" tone="muted" style={styles.name}>
          {DESCRIPTOR_NAME}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tappable>
      {open && (
        <View style={styles.code}>
          {linesOf(t, descriptor).map(([depth, text], line) => (
            <AppText key={line} kind="code" tone="secondInk" style={{ marginLeft: depth * INDENT }}>
              {text}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    well: { borderRadius: RADIUS.card, backgroundColor: palette.well },
    heading: { flexDirection: 'row', gap: 8, paddingHorizontal: 16, borderRadius: RADIUS.card },
    name: { flex: 1 },
    code: { paddingHorizontal: 16, paddingBottom: 14 },
  });
