export { PageSection as default } from './Page.js';
