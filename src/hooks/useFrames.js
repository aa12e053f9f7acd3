import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { frameAt, includedFrames } from '../slicing/index.js';
import { useEditor } from './useKerf.js';

export const useSelectedFrame = () =>
  useEditor(useShallow((state) => frameAt(state.layout, state.selected)));

export function useIncludedFrames() {
  const layout = useEditor((state) => state.layout);
  return useMemo(() => includedFrames(layout), [layout]);
}
