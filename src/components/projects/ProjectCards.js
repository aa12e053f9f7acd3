import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { EDGE } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useMinuteClock } from './useMinuteClock.js';
import { useProjectActions } from './useProjectActions.js';
import { useRelink } from './useRelink.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import Callout from '../Callout.js';
import ProjectMenu from './ProjectMenu.js';
import RenameDialog from './RenameDialog.js';
import ProjectCard from './ProjectCard.js';

const ROOM_FOR_ADD_BUTTON = 96;

export default function ProjectCards({ projects, missingImages, onOpen }) {
  const t = useTranslator();
  const now = useMinuteClock();
  const actions = useProjectActions();
  const { relink, relinkAll, busy } = useRelink();
  const [inMenu, setInMenu] = useState(null);
  const [renaming, setRenaming] = useState(null);

  const onAction = useStableCallback((name, project) => {
    const handlers = {
      open: onOpen,
      menu: setInMenu,
      rename: setRenaming,
      duplicate: actions.duplicate,
      favorite: actions.toggleFavorite,
      delete: actions.remove,
      relink,
    };
    Keyboard.dismiss();
    handlers[name](project);
  });

  const relinkBanner = missingImages > 1 && (
    <Callout
      text={busy ? t('relink.checking') : t('relink.many', { count: missingImages })}
      action={{ label: t('relink.all'), disabled: busy, onPress: relinkAll }}
    />
  );

  return (
    <>
      <FlatList
        data={projects}
        extraData={now}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
        ListHeaderComponent={relinkBanner || null}
        renderItem={({ item }) => <ProjectCard project={item} now={now} onAction={onAction} />}
        windowSize={5}
      />
      {inMenu && (
        <ProjectMenu project={inMenu} onAction={onAction} onClose={() => setInMenu(null)} />
      )}
      {renaming && (
        <RenameDialog
          project={renaming}
          onRename={(name) => actions.rename(renaming, name, () => setRenaming(null))}
          onClose={() => setRenaming(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, padding: EDGE, paddingTop: 6, paddingBottom: ROOM_FOR_ADD_BUTTON },
});
