import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDGE, RADIUS, READABLE_WIDTH } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useScreenShape } from '../../hooks/useScreen.js';
import { useStyles } from '../../hooks/useStyles.js';
import { commonBox } from '../../slicing/playback.js';
import AppText from '../AppText.js';
import FrameTiles from '../canvas/FrameTiles.js';
import Card from '../Card.js';

const GAP = 6;
const PADDING = 12;
const MIN_TILE = 58;
const MIN_HEIGHT = 140;
const SHARE_OF_WINDOW = 1 / 3;

/** The largest tiles that show every frame, or else as many as fit of the smallest. */
function arrangeTiles(count, width, height) {
  const sideOf = (tiles, length) => (length + GAP) / tiles - GAP;
  const fitting = (side, length) => Math.max(1, Math.floor((length + GAP) / (side + GAP)));
  const inRows = (columns, rows) => ({
    columns,
    rows,
    size: Math.min(sideOf(columns, width), sideOf(rows, height)),
  });

  const most = fitting(MIN_TILE, width);
  let best = inRows(most, fitting(sideOf(most, width), height));
  if (count > most * best.rows) return { ...best, shown: most * best.rows - 1 };
  for (let columns = most; columns > 0; columns -= 1) {
    const next = inRows(columns, Math.ceil(count / columns));
    if (next.size >= best.size) best = next;
  }
  return { ...best, shown: count };
}

function FittedTiles({ files }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const screen = useScreenShape();
  const width = Math.min(screen.width, READABLE_WIDTH) - 2 * (EDGE + PADDING);
  const maxHeight = Math.max(MIN_HEIGHT, screen.height * SHARE_OF_WINDOW);
  const { columns, rows, size, shown } = arrangeTiles(files.length, width, maxHeight);
  const frames = useMemo(() => files.slice(0, shown).map(({ bounds }) => bounds), [files, shown]);
  const box = useMemo(() => commonBox(frames), [frames]);
  const span = (tiles) => tiles * (size + GAP) - GAP;

  return (
    <View style={[styles.tiles, { width: span(columns), height: span(rows) }]}>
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

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText kind="headline">{t('count.frames', { count: files.length })}</AppText>
        <AppText kind="detail" tone="muted">
          {t('export.contents')}
        </AppText>
      </View>
      <FittedTiles files={files} />
    </Card>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    card: { gap: 10, padding: PADDING },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 12,
      marginHorizontal: 4,
    },
    tiles: { alignSelf: 'center' },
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
