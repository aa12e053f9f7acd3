import { useTranslator } from '../../hooks/useKerf.js';
import MenuPanel from '../MenuPanel.js';

/** `onAction(name, project)` hears 'rename', 'duplicate', 'favorite' or 'delete'. */
export default function ProjectMenu({ project, onAction, onClose }) {
  const t = useTranslator();
  const items = [
    { name: 'rename', icon: 'pencil-outline' },
    { name: 'duplicate', icon: 'copy-outline' },
    { name: 'favorite', icon: 'star-outline', wording: project.favorite ? 'unstar' : 'star' },
    { name: 'delete', icon: 'trash-outline', tone: 'bad' },
  ].map(({ name, wording = name, ...item }) => ({
    ...item,
    label: t(`projects.${wording}`),
    onPress: () => onAction(name, project),
  }));
  return <MenuPanel title={project.name} items={items} onClose={onClose} />;
}
