import { createContext } from 'react';

/** The jobs and stores that `startKerf` builds. */
export const KerfContext = createContext(null);

/** The open project: { editor, sheet, art }. */
export const OpenProjectContext = createContext(null);

export const TranslatorContext = createContext(null);
