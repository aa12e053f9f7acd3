import { lintProject } from './lintProject.js';

const MODULES = [
  ['src/utils/maths.js', "export function marked() { 'worklet'; } export function plain() {}"],
  ['src/utils/all.js', "export * from './maths.js';"],
  ['src/utils/swapped.js', "export { marked as plain, plain as marked } from './all.js';"],
];

const CASES = [
  ['plainCall', "function plain() {} function w() { 'worklet'; plain(); }"],
  ['plainCall', "import { plain } from './maths.js'; useDerivedValue(() => plain());"],
  ['plainCall', "import { marked } from './swapped.js'; useAnimatedStyle(() => marked());"],
  ['plainCall', '({ onTap }) => Gesture.Tap().maxDistance(8).onEnd(() => onTap?.());'],
  ['plainCall', '(store) => useAnimatedReaction(() => 1, () => store.getState());'],
  ['plainCall', '(done) => withTiming(1, {}, () => [1].map(() => done()));'],
  ['plainCall', '(moved) => useAnimatedScrollHandler({ onScroll() { moved(); } });'],
  ['plainCall', "const f = useCallback(() => {}); function w() { 'worklet'; f(); }"],
  ['plainCall', "import { plain } from './maths.js'; useDerivedValue(() => [1].map(plain));"],
  ['callback', "import { plain } from './maths.js'; Gesture.Pan().onChange(plain);"],
  ['callback', 'const f = useCallback(() => {}); Gesture.Pan().onUpdate(f);'],
  ['callback', 'const pan = Gesture.Pan(); pan.enabled(true).onUpdate(() => {});'],
  ['tooEarly', "function w() { 'worklet'; helper(); } function helper() { 'worklet'; }"],
  ['tooEarly', "function w() { 'worklet'; return MAX; } const MAX = 1;"],
  ['tooEarly', "const one = helper(); function helper() { 'worklet'; }"],
  ['defaultParameter', "const MAX = 1; function w(max = MAX) { 'worklet'; }"],

  ['nothing', "import { marked } from './maths.js'; Gesture.Pan().onChange(marked);"],
  ['nothing', "import { plain as f } from './swapped.js'; useDerivedValue(() => f());"],
  ['nothing', "const f = useCallback(() => { 'worklet'; }); useDerivedValue(() => f());"],
  ['nothing', '(onTap) => Gesture.Tap().onEnd(() => onTap()).runOnJS(true);'],
  ['nothing', '(zoom) => useDerivedValue(() => zoom.set(Math.max(zoom.get(), 1)));'],
  [
    'nothing',
    "function w(min = 1) { 'worklet'; const f = () => min; withTiming(1, {}, () => f()); }",
  ],
  ['nothing', "const use = () => useDerivedValue(() => f()); function f() { 'worklet'; }"],
  ['nothing', "const fx = Skia.RuntimeEffect.Make(''); useDerivedValue(() => fx.makeShader([]));"],
  ['nothing', '(props, value) => props.onChange(value);'],
  [
    'nothing',
    `import { scheduleOnRN } from 'react-native-worklets';
    (onTap) => Gesture.Tap().onEnd(({ x }) => scheduleOnRN(onTap, x));`,
  ],
].map(([fault, code], index) => ({ fault, code, file: `src/utils/case${index}.js` }));

const messagesOf = lintProject([...MODULES, ...CASES.map(({ file, code }) => [file, code])]);

test.each(CASES)('finds $fault in $code', ({ fault, file }) => {
  const found = messagesOf(file).filter(({ ruleId }) => ruleId === 'kerf/worklets');
  expect(found.map(({ messageId }) => messageId)).toEqual(fault === 'nothing' ? [] : [fault]);
});
