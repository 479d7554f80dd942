import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { moderatorActions } from '../../src/db/schema/moderation';
import type { Person } from '../support/person';
import { idsOf } from '../support/posting';
import type { TestServer } from '../support/server';

export const statusFor = async (person: Person, path: string) => (await person.get(path)).status;

export async function actionsOn(server: TestServer, moderator: Person, { id }: { id: string }) {
  const rows = await server.context.db
    .select()
    .from(moderatorActions)
    .where(eq(moderatorActions.targetId, id));
  expect(rows.every(({ moderatorId }) => moderatorId === moderator.id)).toBe(true);
  return rows.map(({ action }) => action).sort();
}

export async function partiesAt(person: Person, { id }: { id: string }) {
  return idsOf((await person.call('GET /venues/:id/parties', { params: { id } })).items);
}
