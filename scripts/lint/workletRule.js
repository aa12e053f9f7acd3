import { babelMarksCallbacks, uiCallbacksOf, variableOf } from './uiCallbacks.js';
import { holdsWorklet, isFunction, isMarked } from './workletOrigins.js';

// What a captured value can still do on the UI runtime: a shared value's methods, and plain data's.
const PORTABLE_METHODS = new Set([
  'get',
  'set',
  'modify',
  ...[Array, Number, String].flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype)),
]);

const ITERATING_METHOD = /^(map|flatMap|forEach|filter|find\w*|some|every|reduce\w*|sort)$/;

const startsBefore = (node, other) => node.range[0] < other.range[0];

// What gets called: `a` in `a()` and in `list.map(a)`, and `a.b.c` in `a.b.c()`.
function calleeFrom(node) {
  const { object, callee, arguments: [first] = [] } = node.parent;
  if (object === node) return calleeFrom(node.parent);
  const isIteratee = first === node && ITERATING_METHOD.test(callee.property?.name);
  return callee === node || isIteratee ? node : null;
}

// Skia's objects are native, so their methods work on any runtime.
const isMadeBySkia = (node) =>
  node && (node.name === 'Skia' || isMadeBySkia(node.callee ?? node.object));

const isHoisted = ({ type, node }) =>
  type === 'ImportBinding' || (type === 'FunctionName' && !isMarked(node));

function create(context) {
  const { sourceCode } = context;
  const inlineWorklets = new Set();
  const isWorklet = (node) => inlineWorklets.has(node) || (isFunction(node) && isMarked(node));
  const report = (node, messageId) =>
    context.report({ node, messageId, data: { code: sourceCode.getText(node) } });

  function checkCallback(callback, call) {
    if (isMarked(callback)) return;
    if (isFunction(callback) && babelMarksCallbacks(call)) inlineWorklets.add(callback);
    else if (!holdsWorklet(variableOf(callback, sourceCode), context)) report(callback, 'callback');
  }

  function checkCapture({ identifier, resolved }, worklet, home) {
    const definition = resolved?.defs[0];
    if (!definition) return;

    const callee = calleeFrom(identifier);
    const isPortable =
      PORTABLE_METHODS.has(callee?.property?.name) || isMadeBySkia(definition.node.init);
    if (callee && !isPortable && !holdsWorklet(resolved, context)) report(callee, 'plainCall');

    if (startsBefore(identifier, worklet.body)) report(identifier, 'defaultParameter');

    const isLater = definition.name.range[0] > worklet.range[1] && !isHoisted(definition);
    if (isLater && resolved.scope.variableScope === home) report(identifier, 'tooEarly');
  }

  function checkEarlyUses(declaration, home) {
    for (const { identifier, from } of sourceCode.getDeclaredVariables(declaration)[0].references) {
      if (from.variableScope === home && startsBefore(identifier, declaration)) {
        report(identifier, 'tooEarly');
      }
    }
  }

  return {
    CallExpression(call) {
      for (const callback of uiCallbacksOf(call, sourceCode)) checkCallback(callback, call);
    },
    ':function'(node) {
      // The outermost worklet captures for all that is nested in it.
      if (!isWorklet(node) || sourceCode.getAncestors(node).some(isWorklet)) return;
      const scope = sourceCode.getScope(node);
      const home = scope.upper.variableScope;
      for (const reference of scope.through) checkCapture(reference, node, home);
      if (node.type === 'FunctionDeclaration' && node.id) checkEarlyUses(node, home);
    },
  };
}

/** Finds worklets that run in a browser, which has one runtime, and throw on a phone, which has two. */
export const workletRule = {
  meta: {
    type: 'problem',
    messages: {
      callback: "This callback is for the UI runtime. Start it with 'worklet'.",
      defaultParameter: "A worklet's default parameter cannot see {{code}}. Use it in the body.",
      plainCall: "{{code}} is not known to be a worklet. Mark it 'worklet', or use scheduleOnRN.",
      tooEarly: 'Worklets lose hoisting. Declare {{code}} above this use.',
    },
  },
  create,
};
