import { beforeAll, describe, expect, it } from 'vitest';
import { placesHolding } from '../support/contents';
import { MODERATOR_EMAIL } from '../support/environment';
import { queuedReportOn, report, resolve, signUpMany } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, post } from '../support/posting';
import { useServer } from '../support/server';

const COLLEAGUE_EMAIL = 'colleague@example.com';
const server = useServer({ MODERATOR_EMAILS: `${MODERATOR_EMAIL},${COLLEAGUE_EMAIL}` });
let moderator: Person;
beforeAll(async () => void (moderator = await server.moderator()));

const sees = async (viewer: Person, { id }: Person) =>
  (await viewer.get(`/users/${id}`)).status === 200;

it('reporting a friend blocks them, and unblocking undoes that', async () => {
  const [ana, ben] = (await signUpMany(server, 2)) as [Person, Person];
  await befriend(ana, ben);
  await report(ana, 'user', ben, 'Harassment or hate');
  const shown = await post(ana, await addVenue(ana));

  expect(JSON.stringify(await ben.call('GET /radar'))).not.toContain(ana.id);
  expect((await ben.get(`/posts/${shown.id}`)).status).toBe(404);
  expect(idsOf((await ana.call('GET /blocks')).items)).toEqual([ben.id]);

  await ana.delete(`/blocks/${ben.id}`);
  expect([await sees(ana, ben), await sees(ben, ana)]).toEqual([true, true]);
  await report(ana, 'user', ben);
  expect([await sees(ana, ben), await sees(ben, ana)]).toEqual([false, false]);
  expect((await queuedReportOn(moderator, ben))?.reportCount).toBe(1);
});

describe('open reports outlive the account', () => {
  async function reportedAndGone() {
    const [person, ...reporters] = (await signUpMany(server, 4)) as [Person, Person];
    for (const reporter of reporters)
      await report(reporter, 'user', person, 'Harassment or hate: Zelda follows me');
    await person.call('DELETE /me');
    const queued = (await moderator.call('GET /reports')).items.at(-1)!;
    return { person, reporters, queued };
  }

  it('and can end in a ban, which is listed and can be lifted', async () => {
    const { person, queued } = await reportedAndGone();
    expect(queued).toMatchObject({ author: null, deleted: true, mayBan: true, reportCount: 3 });
    expect(queued.reports[0]?.reason).toBe('Harassment or hate');
    expect(await placesHolding(server.context, [person.id, person.email, 'zelda'])).toEqual([]);

    await resolve(moderator, { id: queued.targetId }, 'ban');
    await expect(server.signIn(person.email)).rejects.toThrow(/403.*"banned":true/);
    const { items } = await moderator.call('GET /bans');
    expect(items).toMatchObject([{ isDeleted: true }]);
    await moderator.call('DELETE /bans/:userId', { params: { userId: items[0]!.id } });
    expect(await sees(moderator, await server.signUp({ email: person.email }))).toBe(true);
  });

  it('and hold for the next account at that address, with their blocks', async () => {
    const { person, reporters } = await reportedAndGone();
    const again = await server.signUp({ email: person.email });
    expect(await queuedReportOn(moderator, again)).toMatchObject({
      author: { id: again.id },
      hidden: true,
      reportCount: 3,
    });
    expect([await sees(await server.signUp(), again), await sees(again, reporters[0])]).toEqual([
      false,
      false,
    ]);
  });

  it('so that a ban stops a sign-up that has begun', async () => {
    const { person, queued } = await reportedAndGone();
    await server.signIn(person.email);
    await resolve(moderator, { id: queued.targetId }, 'ban');
    await expect(server.signUp({ email: person.email })).rejects.toThrow(/403.*"banned":true/);
  });
});

it('a moderator decides a report on themselves only while there is no other', async () => {
  await report(await server.signUp(), 'user', moderator);
  expect((await queuedReportOn(moderator, moderator))?.mayDecide).toBe(true);
  await resolve(moderator, moderator, 'dismiss');

  const colleague = await server.signUp({ email: COLLEAGUE_EMAIL });
  const own = await post(moderator, await addVenue(moderator));
  await report(colleague, 'post', own);
  expect((await queuedReportOn(moderator, own))?.mayDecide).toBe(false);
  await expect(resolve(moderator, own, 'dismiss')).rejects.toThrow(/403.*another moderator/);
  await resolve(colleague, own, 'hide');
  expect((await moderator.delete(`/hidden-items/${own.id}`)).status).toBe(403);
});
