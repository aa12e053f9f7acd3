export { SwitchRow as default } from './ListRow.js';
