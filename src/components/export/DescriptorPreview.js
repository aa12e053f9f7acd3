import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../AppText.js';

const INDENT = 14;

// No-break spaces let a line wrap only between fields.
const fields = (object) =>
  Object.entries(object)
    .map(([key, value]) => `"${key}":\u00a0${JSON.stringify(value)}`)
    .join(', ');

const inline = (object) => `{\u00a0${fields(object)}\u00a0}`;

/** sprites.json with its first frame only. */
export default function DescriptorPreview({ descriptor: { version, image, fps, frames } }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const more = frames.length - 1;
  const lines = [
    [0, '{'],
    [1, `${fields({ version })},`],
    [1, `"image": ${inline(image)},`],
    [1, `${fields({ fps })},`],
    [1, '"frames": ['],
    [2, inline(frames[0]) + (more > 0 ? `,\n${t('export.more', { more })}` : '')],
    [1, ']'],
    [0, '}'],
  ];

  return (
    <View style={styles.code}>
      {lines.map(([depth, text], line) => (
        <AppText key={line} kind="code" tone="secondInk" style={{ marginLeft: depth * INDENT }}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    code: { padding: 14, borderRadius: RADIUS.card, backgroundColor: palette.well },
  });
