import type { LiveEventName } from '@nightlife/contract/events';
import ts from 'typescript';
import { expect, it } from 'vitest';
import { filesAt } from '../../../scripts/files';
import type { proven as account } from './account-events.test';
import type { proven as chat } from './chat-events.test';
import type { proven as connection } from './connection-events.test';
import type { proven as feed } from './feed-events.test';
import type { proven as parties } from './parties-events.test';
import type { proven as people } from './people-events.test';

type Proofs =
  typeof account | typeof chat | typeof connection | typeof feed | typeof parties | typeof people;

interface EventNames {
  declared: LiveEventName;
  proven: Proofs[number];
}

/** The contract's events exist only as types, so the compiler is asked for their names. */
function readEventNames(): Record<keyof EventNames, string[]> {
  const sources = ['contract/src', import.meta.dirname].flatMap(filesAt);
  const program = ts.createProgram(sources, {
    noResolve: true,
    module: ts.ModuleKind.Preserve,
    types: [],
  });
  const checker = program.getTypeChecker();
  const { members } = program
    .getSourceFile(import.meta.filename)!
    .statements.find(ts.isInterfaceDeclaration)!;
  const [declared = [], proven = []] = members.map((member) =>
    (checker.getTypeAtLocation(member) as ts.UnionType).types
      .map((name) => checker.typeToString(name))
      .sort(),
  );
  return { declared, proven };
}

it('has a proof for every event of the contract', { timeout: 60_000 }, () => {
  const { declared, proven } = readEventNames();
  expect(declared).toContain('"post.new"');
  expect(proven).toEqual(declared);
});
