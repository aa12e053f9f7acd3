import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const UI_PACKAGES = [
  'react-native-reanimated',
  'react-native-worklets',
  '@shopify/react-native-skia',
];

export const isFunction = (node) => /Function(Declaration|Expression)$/.test(node?.type);

export function isMarked(node) {
  if (node?.callee?.name === 'useCallback') return isMarked(node.arguments[0]);
  if (!isFunction(node) || node.body.type !== 'BlockStatement') return false;
  return node.body.body.some(({ directive }) => directive === 'worklet');
}

function declaresWorklet(name, module) {
  return module.body.some((statement) => {
    if (statement.type === 'ImportDeclaration') {
      const specifier = statement.specifiers.find(({ local }) => local.name === name);
      return specifier && exportsWorklet(specifier.imported?.name ?? 'default', statement, module);
    }
    const declaration = statement.declaration ?? statement;
    return (declaration.declarations ?? [declaration]).some(
      (node) => node.id?.name === name && isMarked(node.init ?? node),
    );
  });
}

function exportsWorklet(name, { source }, importer) {
  if (!source.value.startsWith('.')) return UI_PACKAGES.includes(source.value);
  const file = path.resolve(path.dirname(importer.file), source.value);
  if (!file.endsWith('.js') || !existsSync(file)) return false;
  const module = { ...importer, file, body: importer.parse(readFileSync(file, 'utf8')).body };

  return module.body.some((statement) => {
    const { type, declaration, specifiers } = statement;
    if (type === 'ExportAllDeclaration') return exportsWorklet(name, statement, module);
    if (type === 'ExportDefaultDeclaration') return name === 'default' && isMarked(declaration);
    if (type !== 'ExportNamedDeclaration') return false;
    if (declaration) return declaresWorklet(name, { ...module, body: [declaration] });
    const local = specifiers.find(({ exported }) => exported.name === name)?.local.name;
    if (!local) return false;
    return statement.source
      ? exportsWorklet(local, statement, module)
      : declaresWorklet(local, module);
  });
}

/** Whether a variable certainly holds a worklet, following imports and re-exports to its source. */
export function holdsWorklet(variable, { filename, sourceCode, languageOptions }) {
  const definition = variable?.defs[0];
  if (!definition || definition.type === 'Parameter') return false;
  if (definition.type !== 'ImportBinding') return isMarked(definition.node.init ?? definition.node);

  const { parser, parserOptions, ecmaVersion, sourceType } = languageOptions;
  const parse = (text) => parser.parse(text, { ...parserOptions, ecmaVersion, sourceType });
  return declaresWorklet(variable.name, { file: filename, body: sourceCode.ast.body, parse });
}
