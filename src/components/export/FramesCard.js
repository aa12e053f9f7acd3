import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { commonBox } from '../../slicing/playback.js';
import AppText from '../AppText.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Card from '../Card.js';

const GAP = 6;
const MIN_TILE = 58;
const MAX_HEIGHT = 250;

/** The largest tiles that show every frame, or else as many as fit of the smallest. */
function arrangeTiles(count, width) {
  const mostColumns = Math.max(1, Math.floor((width + GAP) / (MIN_TILE + GAP)));
  for (let columns = 1; ; columns += 1) {
    const size = (width + GAP) / columns - GAP;
    const slots = columns * Math.floor((MAX_HEIGHT + GAP) / (size + GAP));
    if (slots >= count || columns === mostColumns) {
      const rows = Math.ceil(Math.min(slots, count) / columns);
      const shown = slots >= count ? count : slots - 1;
      return { columns, size, shown, height: rows * (size + GAP) - GAP };
    }
  }
}

function Tiles({ files, width }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { columns, size, shown, height } = arrangeTiles(files.length, width);
  const frames = useMemo(() => files.slice(0, shown).map(({ bounds }) => bounds), [files, shown]);
  const box = useMemo(() => commonBox(frames), [frames]);

  return (
    <View style={{ height }}>
      <FrameTiles frames={frames} box={box} size={size} gap={GAP} columns={columns} />
      {shown < files.length && (
        <View style={[styles.rest, { width: size, height: size }]}>
          <AppText kind="control" tone="secondInk" numberOfLines={1} adjustsFontSizeToFit>
            {t('export.notShown', { count: files.length - shown })}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default function FramesCard({ files }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const [width, setWidth] = useState(0);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText kind="headline">{t('count.frames', { count: files.length })}</AppText>
        <AppText kind="detail" tone="muted">
          {t('export.contents')}
        </AppText>
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Tiles files={files} width={width} />}
      </View>
    </Card>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    card: { gap: 10, padding: 12 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 12,
      marginHorizontal: 4,
    },
    rest: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.field,
      backgroundColor: palette.well,
    },
  });
