import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { samples, sendAs } from '../every-route/samples';
import { block, pushesTo, report, signUpMany } from '../support/partying';
import { createScene } from '../support/scene';
import { useServer } from '../support/server';
import { openNight, PEOPLE, perform, step, type Night, type Step } from './night';
import { Facts, factsTiedIn, withDoubles } from './secrets';
import { joinBoth, lookAt, outlineOf, TWIN_STEPS, twinsOf } from './twins';
import { aimedAt, readEverything, ROUTES } from './walk';

const SEED = Number(process.env.PRIVACY_SEED ?? 20_270_108);
const NIGHTS = Number(process.env.PRIVACY_NIGHTS ?? 3);
const STEPS = 60;
const READERS = 2;
const TIMEOUT_MS = 200_000;

const server = useServer();

async function play(isListed: boolean[], steps: Step[]) {
  const night = await openNight(server, isListed);
  const facts = new Facts(night);
  for (const next of steps) {
    await perform(night, next);
    await facts.update();
  }
  await server.finishJobs();
  return { night, facts };
}

async function signUpDoubles({ people }: Night) {
  const doubles = new Map<string, string>();
  for (const { id } of people) {
    const double = await server.signUp();
    await double.call('PUT /me/privacy', { body: { listedAsGoing: false } });
    doubles.set(id, double.id);
  }
  return doubles;
}

test(
  'nothing that a non-friend receives ties a person to an unnamed post or an unlisted RSVP',
  { timeout: NIGHTS * TIMEOUT_MS },
  async () => {
    const tried = { post: 0, rsvp: 0, tiesSeenByThoseEntitled: 0 };
    const settings = fc.array(fc.constantFrom(false, false, true), {
      minLength: PEOPLE,
      maxLength: PEOPLE,
    });
    const script = fc.array(step, { minLength: STEPS, maxLength: STEPS });

    const keepsSecrets = fc.asyncProperty(settings, script, async (isListed, steps) => {
      const { night, facts } = await play(isListed, steps);
      const doubles = await signUpDoubles(night);

      // Whatever a count, an order or a block gives away shows as a difference between the two walks.
      for (const viewer of night.people.slice(0, READERS)) {
        const secrets = facts.keptFrom(viewer.id);
        // Venues change places as their readings age.
        const heldClock = vi.spyOn(server.context.clock, 'now').mockReturnValue(server.now());
        const answers = await readEverything(night, viewer);
        const otherwise = await withDoubles(night, secrets, doubles, () =>
          readEverything(night, viewer),
        );
        heldClock.mockRestore();
        for (const [index, answer] of answers.entries()) {
          expect(answer.status, answer.path).toBeLessThan(429);
          expect(factsTiedIn(night, secrets, answer.body, answer.askedFor), answer.path).toEqual(
            [],
          );
          expect(answer).toEqual(otherwise[index]);
        }
        for (const { kind } of secrets) tried[kind]++;
      }

      for (const [index, viewer] of night.people.entries()) {
        const secrets = facts.keptFrom(viewer.id);
        const socket = night.sockets[index]!;
        await socket.settle();
        for (const received of [...socket.events, ...(await pushesTo(server, viewer))]) {
          const tied = factsTiedIn(night, facts.asOf(received, secrets), received);
          expect(tied, JSON.stringify(received)).toEqual([]);
          tried.tiesSeenByThoseEntitled += factsTiedIn(night, facts.all, received).length;
        }
        // A post that stirs when a person is renamed or blocked names that person too.
        for (const { itemId } of secrets.filter(({ kind }) => kind === 'post')) {
          const isGone = (await viewer.get(`/posts/${itemId}`)).status === 404;
          const stirred = socket.events
            .filter(({ payload }) => (payload.postId ?? payload.id) === itemId)
            .map(({ name }) => name)
            .filter((name) => !name.startsWith('like.') && !(isGone && name === 'post.removed'));
          expect(stirred.join()).toMatch(/^(post\.new)?$/);
        }
        socket.close();
      }
    });

    await fc.assert(keepsSecrets, { seed: SEED, numRuns: NIGHTS, endOnFailure: true });
    expect(Math.min(...Object.values(tried)), JSON.stringify(tried)).toBeGreaterThan(0);
  },
);

test(
  'no write tells a stranger which of two posts, or of two parties, is a person’s',
  { timeout: TIMEOUT_MS },
  async () => {
    const { night, facts } = await play([false, false], TWIN_STEPS);
    const person = night.people[0]!;
    const [theirs, twin] = twinsOf(night);
    expect(facts.all).toHaveLength(4);

    const onlooker = await joinBoth(night);
    const expectAlike = async (after: string) =>
      expect(await lookAt(onlooker, theirs), after).toEqual(await lookAt(onlooker, twin));

    for (const [key] of ROUTES.filter(([key]) => !key.startsWith('GET '))) {
      const stranger = await joinBoth(night);
      const sample = await samples[key](createScene(server));
      const send = async (id: string) => {
        const parts = aimedAt(sample, id, person.id);
        const reply = await sendAs(stranger, key, parts);
        const askedFor = JSON.stringify(parts).includes(id) ? id : '';
        expect(factsTiedIn(night, facts.all, reply.body, askedFor), key).toEqual([]);
        return { ...outlineOf(reply), isAimed: askedFor !== '' };
      };

      if ((await send(person.id)).isAimed) {
        await block(stranger, person);
        await send(night.hideout.id);
        for (const kind of ['postId', 'conversationId', 'partyId'] as const) {
          expect.soft(await send(theirs[kind]), `${key} ${kind}`).toEqual(await send(twin[kind]));
        }
      }
      await expectAlike(key);
    }

    await person.call('PUT /me', { body: { displayName: 'Renamed' } });
    await expectAlike('a new name');
    await block(person, onlooker);
    await expectAlike('a block by the person');
    for (const reporter of await signUpMany(server, 3)) await report(reporter, 'user', person);
    await expectAlike('three reports');
  },
);
