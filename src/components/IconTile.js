export { IconTile as default } from './Icon.js';
