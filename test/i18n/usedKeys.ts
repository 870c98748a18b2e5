/** Asks the TypeScript checker which message keys the source puts where a key is wanted. */
import ts from 'typescript';

function programWith(extraKeys) {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const host = ts.createCompilerHost(options);
  const added = extraKeys.map((key) => `'${key}': never;`).join('');
  host.readFile = (path) =>
    path.endsWith('types/placeholders.d.ts')
      ? ts.sys.readFile(path).replace('{', `{${added}`)
      : ts.sys.readFile(path);
  return ts.createProgram(fileNames, options, host);
}

function nodesIn(node, found = []) {
  if (ts.isTypeNode(node)) return found;
  found.push(node);
  node.forEachChild((child) => void nodesIn(child, found));
  return found;
}

/** `extraKeys` are added to the messages' type, as if they were in the English file. */
export function usedKeys(keys, extraKeys) {
  const program = programWith(extraKeys);
  const checker = program.getTypeChecker();
  const known = new Set([...keys, ...extraKeys]);

  function keysOf(type) {
    const plain = type && (checker.getBaseConstraintOfType(type) ?? type);
    const members = plain?.isUnion() ? plain.types : [plain];
    return members.map((member) => member?.value).filter((value) => known.has(value));
  }
  const keysIn = (node) =>
    ts.isStringLiteralLike(node) ? [node.text] : keysOf(checker.getTypeAtLocation(node));
  const wantsKey = (node) => keysOf(checker.getContextualType(node)).length > 0;
  const spellsKey = (node) =>
    ts.isTemplateExpression(node)
      ? [node.head, ...node.templateSpans.map(({ literal }) => literal)].some(({ text }) =>
          text.includes('.')
        )
      : ts.isStringLiteralLike(node) && known.has(node.text);

  return new Set(
    program.getRootFileNames().flatMap((path) => {
      const nodes = nodesIn(program.getSourceFile(path));
      const spelt = nodes.filter(spellsKey);
      const direct = spelt.filter(wantsKey).flatMap(keysIn);
      const held = spelt.filter((node) => !wantsKey(node)).flatMap(keysIn);
      if (held.length === 0) return direct;
      // A key held in a constant counts once that is passed on. A value that may be any key does not.
      const passedOn = nodes
        .filter((node) => ts.isExpression(node) && wantsKey(node))
        .map(keysIn)
        .filter((some) => some.every((key) => held.includes(key)));
      return [...direct, ...passedOn.flat()];
    })
  );
}
