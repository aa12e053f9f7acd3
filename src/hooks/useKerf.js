import { use } from 'react';
import { useStore } from 'zustand';
import { KerfContext, TranslatorContext, WorkbenchContext } from '../context/KerfContext.js';

export const useKerf = () => use(KerfContext);

export const useTranslator = () => use(TranslatorContext);

export const useAsk = () => useStore(useKerf().questionStore, (state) => state.ask);

export const useSaveStatus = () => useStore(useKerf().saveStore, (state) => state.status);

export const useWorkbench = () => use(WorkbenchContext);

export const useEditor = (selector) => useStore(useWorkbench().editor, selector);

export const useEditorActions = () => useEditor((state) => state.actions);
