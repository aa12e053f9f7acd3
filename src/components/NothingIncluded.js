export { NothingIncluded as default } from './BlankSlate.js';
