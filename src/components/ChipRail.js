export { ChipRail as default } from './PillChip.js';
