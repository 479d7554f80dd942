import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import type { Post } from '@nightlife/contract/schemas/post';
import type { Context } from '../../context';
import { cellOf } from '../../services/geo/grid';
import { newId } from '../../services/plumbing/ids';
import { seededRandom } from '../random';
import { writeBackstory } from './backstory';
import { Lane } from './lane';
import { CITY_ORIGINS, openNight, originNear, type Night, type Origin } from './night';
import { announceParty, throwHeadlineParty, type Bill } from './parties';
import { gatherLikes, missingMoments, postMoment } from './posts';
import { HEADLINE, REST_OF_WEEK } from './programme';
import { awayNight, HISTORY, NIGHT, type Moment } from './script';
import { gatherTroupe, type Member, type Troupe } from './troupe';

/** How many posts of a night are made while its visitor waits. The rest follow. */
const FIRST_POSTS = { home: 4, away: 1 };
const LOOK_AGAIN_MS = 20 * MINUTE_MS;

/** Decides what the demo writes, and in which order, so that the first screen is ready first. */
export class Director {
  /** What a feed should wait for. */
  readonly urgent: Lane;
  readonly parties: Lane;
  /** Older posts, and those that trickle in. */
  readonly later: Lane;
  private troupe?: Troupe;
  private readonly nights = new Map<string, Night>();
  private readonly visits = new Map<number, { at: number; night?: Night }>();
  private lastVisited?: Night;
  private turn = 0;

  constructor(private readonly context: Context) {
    this.urgent = new Lane(context);
    this.parties = new Lane(context);
    this.later = new Lane(context);
  }

  /** Settles once the people exist. The cities fill in behind it. */
  async begin(): Promise<void> {
    await this.urgent.add(async () => (this.troupe = await gatherTroupe(this.context)));
    const { troupe } = this;
    if (!troupe) return;
    void this.urgent.add(async () => {
      const [home] = await Promise.all(
        CITY_ORIGINS.map((origin) => this.stage(troupe, origin, origin.edition === 0)),
      );
      if (home && troupe.maya.isNew)
        void this.parties.add(() => writeBackstory(this.context, troupe, home));
    });
  }

  /** Brings the night around a visitor up to date, or opens one where there are no venues. */
  visit(point: Point): Promise<void> {
    return this.urgent.add(async () => {
      const { troupe, context } = this;
      const now = context.clock.now().getTime();
      let visit = this.visits.get(cellOf(point));
      if (troupe && (!visit || Math.abs(now - visit.at) > LOOK_AGAIN_MS)) {
        const origin = await originNear(context, troupe, point, newId());
        visit = { at: now, night: origin ? await this.stage(troupe, origin, true) : undefined };
        this.visits.set(cellOf(point), visit);
      }
      this.lastVisited = visit?.night ?? this.lastVisited;
    });
  }

  /** One new post, usually where someone last looked. */
  trickle(): Promise<void> {
    return this.later.add(async () => {
      const { troupe, context } = this;
      if (!troupe) return;
      const random = seededRandom(newId());
      const night =
        (random.chance(0.75) && this.lastVisited) || random.pick([...this.nights.values()]);
      const moment = { ...random.pick(NIGHT.slice(0, 5)), minutesAgo: 0 };
      const post = await postMoment(context, night, moment, this.nextInCrowd(troupe));
      if (post) await gatherLikes(context, troupe, post);
    });
  }

  async stop(): Promise<void> {
    await Promise.all([this.urgent, this.parties, this.later].map((lane) => lane.stop()));
  }

  /** The leads live and party in a home night. The others only keep Global lively. */
  private async stage(troupe: Troupe, origin: Origin, isHome: boolean): Promise<Night> {
    const { context } = this;
    const night = await openNight(context, troupe, origin);

    this.nights.set(night.club.id, night);

    const moments = await missingMoments(
      context,
      night,
      isHome ? [...NIGHT, ...HISTORY] : awayNight(origin.edition),
    );
    const post = (moment: Moment): Promise<Post | undefined> =>
      postMoment(context, night, moment, moment.by ? troupe[moment.by] : this.nextInCrowd(troupe));
    const like = async (made: Post | undefined): Promise<void> =>
      made && gatherLikes(context, troupe, made);

    const split = FIRST_POSTS[isHome ? 'home' : 'away'];
    await Promise.all(moments.slice(0, split).map((moment) => post(moment).then(like)));
    this.bookParties(troupe, night, isHome);
    void this.later.add(() => this.urgent.done);
    for (const moment of moments.slice(split)) void this.later.add(() => post(moment).then(like));
    return night;
  }

  private bookParties(troupe: Troupe, night: Night, isHome: boolean): void {
    const { context, parties } = this;
    const performer = troupe.crowd.at(-1) ?? troupe.leo;
    const bill = (host: Member, guests: number): Bill => ({
      host,
      performer,
      guests: troupe.crowd.slice(2, 2 + guests),
    });
    if (!isHome) {
      void parties.add(() =>
        announceParty(context, night, HEADLINE, bill(troupe.crowd[0] ?? troupe.zara, 5)),
      );
      return;
    }
    void parties.add(() => throwHeadlineParty(context, troupe, night, performer));
    for (const billing of REST_OF_WEEK) {
      void parties.add(() =>
        announceParty(context, night, billing, bill(troupe.zara, billing.guests)),
      );
    }
  }

  /** Taking turns keeps everyone under the hourly limit. */
  private nextInCrowd({ crowd, leo }: Troupe): Member {
    return crowd[this.turn++ % crowd.length] ?? leo;
  }
}
