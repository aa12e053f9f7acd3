import { createStore } from 'zustand';

/**
 * `ask({ title, message, answers }, { signal })` shows a dialog and resolves to the chosen answer's
 * `value`, or to null if it is dismissed, replaced by another, or withdrawn through `signal`.
 */
export function createQuestionStore() {
  return createStore((set, get) => ({
    question: null,
    answer: null,

    ask: (question, { signal } = {}) =>
      new Promise((resolve) => {
        if (signal?.aborted) return resolve(null);
        const withdraw = () => answer(null);
        function answer(value) {
          signal?.removeEventListener('abort', withdraw);
          if (get().answer === answer) set({ question: null, answer: null });
          resolve(value);
        }
        get().answer?.(null);
        signal?.addEventListener('abort', withdraw);
        return set({ question, answer });
      }),
  }));
}
