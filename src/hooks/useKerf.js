import { use } from 'react';
import { useStore } from 'zustand';
import { KerfContext, TranslatorContext, OpenProjectContext } from '../context/KerfContext.js';

export const useKerf = () => use(KerfContext);

export const useTranslator = () => use(TranslatorContext);

export const useAsk = () => useStore(useKerf().questionStore, (state) => state.ask);

export const useSaveStatus = () => useStore(useKerf().saveStore, (state) => state.status);

export const useOpenProject = () => use(OpenProjectContext);

export const useEditor = (selector) => useStore(useOpenProject().editor, selector);

export const useEditorActions = () => useEditor((state) => state.actions);

export const useProject = () => useEditor((state) => state.project);
