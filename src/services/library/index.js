import { createBackups } from './backups.js';
import { createImageStore } from './imageStore.js';
import { createImporting } from './importing.js';
import { createIncoming } from './incoming.js';
import { createProjects } from './projects.js';
import { createRelinking } from './relinking.js';

/** Everything that is done to a project as a whole, and to the private files that it uses. */
export function createLibrary({ now = Date.now, ...services }) {
  const images = createImageStore(services);
  const parts = { ...services, images, incoming: createIncoming(services), now };
  return {
    ...createProjects(parts),
    ...createImporting(parts),
    ...createRelinking(parts),
    ...createBackups(parts),
    sweep: images.sweep,
  };
}
