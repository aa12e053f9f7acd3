import { memo, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import checkerSquares from '../../../assets/checker.png';
import { RADIUS } from '../../constants/designTokens.js';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { usePalette } from '../../hooks/useStyles.js';
import { describeAge } from '../../i18n/time.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { IconTile } from '../Icon.js';
import PillChip from '../PillChip.js';
import RoundButton from '../RoundButton.js';
import Tappable from '../Tappable.js';

const COVER_SIZE = 72;

function CoverPicture({ fileName }) {
  const { checker, line } = usePalette();
  const { files } = useKerf();
  const uri = useResolved(useCallback(() => fileName && files.uriOf(fileName), [files, fileName]));

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: checker[0], borderColor: line }]}>
      <Image
        source={checkerSquares}
        tintColor={checker[1]}
        fadeDuration={0}
        style={styles.squares}
      />
      {uri && <Image source={{ uri }} resizeMode="contain" style={styles.picture} />}
    </View>
  );
}

/** `onAction(name, project)` hears 'open', 'favorite', 'menu' or 'relink'. */
export default memo(function ProjectCard({ project, now, onAction }) {
  const t = useTranslator();
  const { name, favorite, imageMissing, includedCount: included, frameCount: count } = project;

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.row}>
        <Tappable style={styles.opener} onPress={() => onAction('open', project)}>
          {imageMissing ? (
            <IconTile icon="image-outline" tone="muted" size={COVER_SIZE} />
          ) : (
            <CoverPicture fileName={project.thumbnailUri} />
          )}
          <View style={styles.facts}>
            <AppText kind="row">{name}</AppText>
            <AppText kind="detail" tone="secondInk">
              {t('projects.facts', { ...project, included, count })}
            </AppText>
            <AppText kind="detail" tone="muted">
              {t('projects.edited', { when: describeAge(t, project.updatedAt, now) })}
            </AppText>
          </View>
        </Tappable>
        <View style={styles.buttons}>
          <RoundButton
            role="checkbox"
            aria-checked={favorite}
            icon={favorite ? 'star' : 'star-outline'}
            tone={favorite ? 'star' : 'muted'}
            label={t('projects.favorite')}
            onPress={() => onAction('favorite', project)}
          />
          <RoundButton
            icon="ellipsis-horizontal"
            tone="muted"
            label={t('projects.more')}
            onPress={() => onAction('menu', project)}
          />
        </View>
      </View>
      {imageMissing && (
        <View style={[styles.row, styles.missing]}>
          <View style={styles.lack}>
            <AppText kind="control" tone="bad">
              {t('relink.missing')}
            </AppText>
            <AppText kind="code" tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {project.sourceName}
            </AppText>
          </View>
          <PillChip
            icon="link"
            label={t('relink.action')}
            onPress={() => onAction('relink', project)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    padding: 3,
    borderWidth: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
  squares: { position: 'absolute', left: 0, top: 0, width: COVER_SIZE, height: COVER_SIZE },
  picture: { flex: 1 },
  facts: { flex: 1, gap: 2 },
  buttons: { paddingRight: 2 },
  lack: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  missing: {
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingBottom: 8,
    marginTop: -4,
  },
});
