import { createQuestionStore } from '../../src/stores/questionStore.js';

let store, job;
const ask = (title, options) => store.getState().ask({ title }, options);

beforeEach(() => {
  store = createQuestionStore();
  job = new AbortController();
});

test('a withdrawn question closes, and one withdrawn beforehand never opens', async () => {
  const asked = ask('Overwrite?', job);
  job.abort();
  expect([await asked, await ask('Again?', job)]).toEqual([null, null]);
  expect(store.getState().question).toBeNull();
});

test('withdrawing a replaced question leaves the new one open', async () => {
  const [first, second] = [ask('Overwrite?', job), ask('Leave?')];
  job.abort();
  expect(store.getState().question).toEqual({ title: 'Leave?' });
  store.getState().answer('leave');
  expect([await first, await second]).toEqual([null, 'leave']);
});
