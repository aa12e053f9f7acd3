// The arguments that Reanimated and Worklets run on the UI runtime, by position.
const CALLBACK_POSITIONS = new Map([
  ['useAnimatedProps', [0]],
  ['useAnimatedReaction', [0, 1]],
  ['useAnimatedScrollHandler', [0]],
  ['useAnimatedStyle', [0]],
  ['useDerivedValue', [0]],
  ['useFrameCallback', [0]],
  ['runOnUI', [0]],
  ['runOnUIAsync', [0]],
  ['runOnUISync', [0]],
  ['scheduleOnUI', [0]],
  ['withDecay', [1]],
  ['withRepeat', [3]],
  ['withSpring', [2]],
  ['withTiming', [2]],
]);

const GESTURE_EVENT = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

export function variableOf(identifier, sourceCode) {
  const { references } = sourceCode.getScope(identifier);
  return references.find((reference) => reference.identifier === identifier)?.resolved;
}

// The calls of `a.b().c()`, first to last, reaching back through a variable that holds their start.
function callsUpTo(node, sourceCode) {
  if (node?.type === 'Identifier') {
    return callsUpTo(variableOf(node, sourceCode)?.defs[0]?.node.init, sourceCode);
  }
  return node?.callee?.object ? [...callsUpTo(node.callee.object, sourceCode), node] : [];
}

function lastCallAfter(call) {
  const next = call.parent.parent;
  return next?.callee?.object === call ? lastCallAfter(next) : call;
}

function isUiGestureEvent(call, sourceCode) {
  if (!GESTURE_EVENT.test(call.callee.property?.name)) return false;
  const chain = callsUpTo(lastCallAfter(call), sourceCode);
  const optsOut = (link) => link.callee.property.name === 'runOnJS' && link.arguments[0]?.value;
  return chain[0].callee.object.name === 'Gesture' && !chain.some(optsOut);
}

/** The arguments of a call that will run on the UI runtime. */
export function uiCallbacksOf(call, sourceCode) {
  if (isUiGestureEvent(call, sourceCode)) return call.arguments;
  return (CALLBACK_POSITIONS.get(call.callee.name) ?? [])
    .flatMap((position) => call.arguments[position] ?? [])
    .flatMap((argument) => argument.properties?.map((field) => field.value ?? field) ?? argument);
}

/** Babel marks a call's inline callbacks itself, except on a gesture reached through a variable. */
export function babelMarksCallbacks({ callee: { object } }) {
  return !object || object.name === 'Gesture' || (!!object.callee && babelMarksCallbacks(object));
}
