import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLibraryJob } from '../../hooks/useJob.js';
import { useAsk, useKerf, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import MenuPanel from '../MenuPanel.js';
import RenameDialog from './RenameDialog.js';

function CardMenu({ project, onAction, onClose }) {
  const t = useTranslator();
  const items = [
    { name: 'rename', icon: 'pencil-outline' },
    { name: 'duplicate', icon: 'copy-outline' },
    { name: 'replace', icon: 'image-outline' },
    { name: 'favorite', icon: 'star-outline', wording: project.favorite ? 'unstar' : 'star' },
    { name: 'delete', icon: 'trash-outline', tone: 'bad' },
  ].map(({ name, wording = name, ...item }) => ({
    ...item,
    label: t(`projects.${wording}`),
    onPress: () => onAction(name, project),
  }));
  return <MenuPanel title={project.name} items={items} onClose={onClose} />;
}

/** What a card can do: `onAction(name, project)`, and the menu or dialog that it has opened. */
export function useProjectActions({ onOpen, imageJobs }) {
  const t = useTranslator();
  const ask = useAsk();
  const notices = useNotices();
  const { reveal } = useKerf().projectListStore.getState();
  const run = useLibraryJob();
  const [inMenu, setInMenu] = useState(null);
  const [renaming, setRenaming] = useState(null);

  // Each job has a key of its own, so a slow one holds up only its own repeat.
  const rename = (name) =>
    run(
      (library) => library.rename(renaming.id, name).then(() => setRenaming(null)),
      `rename ${renaming.id}`,
    );

  const actions = {
    open: onOpen,
    menu: setInMenu,
    rename: setRenaming,
    relink: imageJobs.relink,
    replace: imageJobs.replace,

    favorite: ({ id, favorite }) =>
      run((library) => library.setFavorite(id, !favorite), `star ${id}`),

    duplicate: ({ id }) =>
      run(async (library) => {
        const copy = await library.duplicate(id, t('projects.copyLabel'));
        if (!copy) return;
        notices.success('projects.duplicated', copy);
        reveal([copy.id]);
      }, `duplicate ${id}`),

    async delete(project) {
      const confirmed = await ask({
        title: t('projects.deleteTitle', project),
        message: t('projects.deleteMessage'),
        answers: [{ label: t('projects.delete'), variant: 'danger', value: true }],
      });
      if (confirmed) await run((library) => library.remove(project.id), `delete ${project.id}`);
    },
  };

  const onAction = useStableCallback((name, project) => {
    Keyboard.dismiss();
    actions[name](project);
  });

  const overlays = (
    <>
      {inMenu && <CardMenu project={inMenu} onAction={onAction} onClose={() => setInMenu(null)} />}
      {renaming && (
        <RenameDialog project={renaming} onRename={rename} onClose={() => setRenaming(null)} />
      )}
    </>
  );
  return { onAction, overlays };
}
