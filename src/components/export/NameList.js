import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { frameRanges } from '../../slicing/exportConflicts.js';
import { frameName, padded, parseFrameName } from '../../slicing/fileNames.js';
import AppText from '../AppText.js';
import Tappable from '../Tappable.js';

const FEW_LINES = 3;
// Two names with a longer prefix do not fit a phone's line.
const SHORT_PREFIX = 8;

/** Names as a few lines, with each range of frames on one: "knight_008.png … knight_031.png". */
export function nameLines(t, names, most = FEW_LINES) {
  const ranges = frameRanges(names);
  const areShort = ranges.every(({ prefix }) => prefix.length <= SHORT_PREFIX);
  function spell({ prefix, digits, from, to }) {
    const [first, last] = [from, to].map((end) => frameName(prefix, end, digits));
    if (from === to) return first;
    return areShort ? `${first} … ${last}` : first.replace(/\.png$/, `…${padded(to, digits)}.png`);
  }
  const lines = [
    ...ranges.map((range) => ({ text: spell(range), count: range.to - range.from + 1 })),
    ...names.filter((name) => !parseFrameName(name)).map((text) => ({ text, count: 1 })),
  ];
  if (lines.length > most) {
    const more = lines.splice(most - 1).reduce((sum, { count }) => sum + count, 0);
    lines.push({ text: t('export.more', { more }) });
  }
  return lines.map(({ text }) => text);
}

/** File names in brief. Where some are left out, a tap shows them all. */
export default function NameList({ names, style }) {
  const t = useTranslator();
  const [open, setOpen] = useState(false);
  const all = useMemo(() => nameLines(t, names, Infinity), [t, names]);
  const isLong = all.length > FEW_LINES;
  const text = (
    <AppText kind="code" tone="secondInk">
      {(isLong && !open ? nameLines(t, names) : all).join('\n')}
    </AppText>
  );

  if (!isLong) return <View style={style}>{text}</View>;
  return (
    <Tappable aria-expanded={open} style={[styles.long, style]} onPress={() => setOpen(!open)}>
      {text}
    </Tappable>
  );
}

const styles = StyleSheet.create({ long: { alignItems: 'stretch' } });
