// Fails on a string in the app's locale that no code asks for. The compiler refuses the opposite
// mistake, a key that is not in the locale.
import ts from 'typescript';
import { en } from '../frontend/src/locales/english';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function keysOf(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : keysOf(value, `${prefix}${name}.`),
  );
}

const { fileNames, options } = ts.parseJsonConfigFileContent(
  ts.readConfigFile('frontend/tsconfig.json', ts.sys.readFile).config,
  ts.sys,
  ts.sys.resolvePath('frontend'),
);
const program = ts.createProgram(fileNames, options);
const checker = program.getTypeChecker();

function valuesOf(expression: ts.Expression): string[] {
  const type = checker.getTypeAtLocation(expression);
  return (type.isUnion() ? type.types : [type]).flatMap((member) =>
    member.isStringLiteral() ? [member.value] : [],
  );
}

/** Every text that `feed.scope.${scope}` can come to, by the type of `scope`. */
function expand({ head, templateSpans }: ts.TemplateExpression): string[] {
  return templateSpans.reduce(
    (starts, { expression, literal }) =>
      starts.flatMap((start) => valuesOf(expression).map((value) => start + value + literal.text)),
    [head.text],
  );
}

const mentioned = new Set<string>();
function collect(node: ts.Node): void {
  if (ts.isStringLiteralLike(node)) mentioned.add(node.text);
  if (ts.isTemplateExpression(node) && Object.hasOwn(en, node.head.text.split('.')[0] ?? '')) {
    for (const key of expand(node)) mentioned.add(key);
  }
  ts.forEachChild(node, collect);
}
for (const name of fileNames) program.getSourceFile(name)?.forEachChild(collect);

const unused = keysOf(en).filter((key) => !mentioned.has(key.replace(PLURAL_FORM, '')));
if (unused.length > 0) {
  console.error(`Unused strings in frontend/src/locales:\n${unused.join('\n')}`);
  process.exitCode = 1;
}
