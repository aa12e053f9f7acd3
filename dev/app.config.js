import path from 'node:path';

export default ({ projectRoot }) => ({
  name: 'Kerf',
  slug: 'kerf-dev',
  platforms: ['web'],
  web: { output: 'single', favicon: path.resolve(projectRoot, '../assets/icon.png') },
});
