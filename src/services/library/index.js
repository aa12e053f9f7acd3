import { createBackups } from './backups.js';
import { createImageStore } from './imageStore.js';
import { createImporting } from './importing.js';
import { createIncoming } from './incoming.js';
import { createLatest } from './latest.js';
import { createProjects } from './projects.js';
import { createRelinking } from './relinking.js';
import { createReplacing } from './replacing.js';

/** Everything that is done to a project as a whole, and to the private files that it uses. */
export function createLibrary({ now = Date.now, ...services }) {
  function newIdentity() {
    const { crypto } = services;
    const createdAt = now();
    return { id: crypto.newId(), gridId: crypto.newId(), createdAt, updatedAt: createdAt };
  }

  const images = createImageStore(services);
  const incoming = createIncoming(services);
  const parts = { ...services, images, incoming, latest: createLatest(services), newIdentity, now };
  return {
    ...createProjects(parts),
    ...createImporting(parts),
    ...createRelinking(parts),
    ...createReplacing(parts),
    ...createBackups(parts),
    openSheet: incoming.openSheet,
    sweep: images.sweep,
  };
}
