import { createStore } from 'zustand';

/**
 * `ask({ title, message, answers })` shows a dialog and resolves to the chosen answer's `value`,
 * or to null if it is dismissed.
 */
export function createQuestionStore() {
  let settle = null;

  return createStore((set) => ({
    question: null,

    ask(question) {
      settle?.(null);
      set({ question });
      return new Promise((resolve) => {
        settle = resolve;
      });
    },

    answer(value) {
      settle?.(value);
      set({ question: null });
    },
  }));
}
