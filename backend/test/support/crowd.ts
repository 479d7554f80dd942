import { createHash } from 'node:crypto';
import type { Point } from '@nightlife/contract/rules/distance';
import type { ClientBase } from 'pg';
import { cellOf } from '../../src/services/geo/grid';
import { searchCities } from '../../src/services/geo/cities';

/** A large installation, written in SQL, for the benchmarks and the query-plan tests. */
export interface Crowd {
  seed: number;
  now: Date;
  users: number;
  venues: number;
  /** A tenth of them are from the last 24 hours. */
  posts: number;
}

const CITY_NAMES =
  'Berlin,London,New York City,Tokyo,Paris,Madrid,Lagos,Sao Paulo,Mexico City,Seoul,Amsterdam,' +
  'Bangkok,Sydney,Toronto,Istanbul,Lisbon,Johannesburg,Mumbai,Chicago,Helsinki';

/** The first is the densest, with about a fifth of all venues and posts. */
export const crowdCities = () => CITY_NAMES.split(',').map((name) => searchCities(name)[0]!);
/** Has a tenth of the venues, and three posts. */
export const QUIET_CITY: Point = { lat: 50.08, lng: 14.42 };
export const EMPTY_TOWN: Point = { lat: 64.14, lng: -21.9 };

/** Users with 3 and with 500 Radar entries. */
export const NARROW_RADAR_USER = 600;
export const WIDE_RADAR_USER = 601;

/** Every tenth user, from the fifth, blocks the user 25 further on. */
export const isBlockedPair = (a: number, b: number) =>
  Math.abs(a - b) === 25 && Math.min(a, b) % 10 === 5;

/** The id of the nth row of a kind. */
export function crowdId(kind: string, n: number) {
  const hex = createHash('md5').update(`${kind}${n}`).digest('hex');
  const id = `${hex.slice(0, 12)}4${hex.slice(13, 16)}8${hex.slice(17)}`;
  return id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** SQL fragments: `crowdId`, a seeded number in [0, 1), and a time relative to the crowd's now. */
export function fragments({ seed, now }: Crowd) {
  return {
    id: (kind: string, n: string | number) =>
      `overlay(overlay(md5('${kind}' || (${n})) placing '4' from 13) placing '8' from 17)::uuid`,
    random: (salt: number, n = 'n') =>
      `((hashint4extended(${n}, ${seed * 1000 + salt}) & 2147483647)::float8 / 2147483648)`,
    hoursAgo: (hours: string | number) =>
      `(timestamptz '${now.toISOString()}' - (${hours}) * interval '1 hour')`,
  };
}

export function* seededNumbers(seed: number): Generator<number, never> {
  for (let n = 0; ; n++) yield parseInt(crowdId(`${seed}:`, n).slice(0, 8), 16) / 2 ** 32;
}

function venuePlaces(crowd: Crowd) {
  const numbers = seededNumbers(crowd.seed);
  const random = () => numbers.next().value;
  const cities = crowdCities();
  return Array.from({ length: crowd.venues }, (_, n) => {
    const isQuiet = n >= crowd.venues * 0.9;
    const city = isQuiet
      ? { ...QUIET_CITY, name: 'Prague' }
      : cities[Math.floor(random() ** 2 * cities.length)]!;
    const place = {
      lat: city.lat + (random() - random()) * 0.12,
      lng: city.lng + (random() - random()) * 0.18,
    };
    return { n, city: city.name, ...place, cell: cellOf(place) };
  });
}

function statements(crowd: Crowd) {
  const { id, random, hoursAgo } = fragments(crowd);
  const { users, posts } = crowd;
  const busyVenues = Math.floor(crowd.venues * 0.9);
  const oneOf = (salt: number, words: string[]) =>
    `(array['${words.join("','")}'])[1 + floor(${random(salt)} * ${words.length})]`;
  const firstName = oneOf(1, ['Ana', 'Ben', 'Chidi', 'Dara', 'Emre', 'Fumi', 'Gus', 'Hana']);
  const venueName = `${oneOf(2, ['Club', 'Bar', 'The', 'Cafe'])} || ' ' || left(md5('name' || n), 8)`;
  const name = `${firstName} || ' ' || left(md5('name' || n), 8)`;
  const termsOfTwoWords = (words: string) =>
    `lower(replace(${words}, ' ', '') || ' ' || split_part(${words}, ' ', 2))`;
  const recent = posts / 10;
  const age = hoursAgo(
    `case when n < ${recent} then 24.0 * n / ${recent} else 24 + 2000.0 * (n - ${recent}) / ${posts} end`,
  );

  return [
    `insert into users (id, email, username, display_name, search_terms, birth_date, gender, created_at)
      select ${id('user', 'n')}, 'user' || n || '@example.com', 'user' || n,
        ${name}, ${termsOfTwoWords(name)} || ' user' || n || ' ' || n,
        '1995-05-05', 'woman', ${hoursAgo(3000)}
      from generate_series(0, ${users - 1}) n`,
    `insert into venues (id, source, name, search_name, search_terms, lat, lng, cell, city,
        time_zone, created_at)
      select ${id('venue', 'n')}, case when n % 20 = 0 then 'user' else 'osm' end, ${venueName},
        lower(${venueName}), ${termsOfTwoWords(venueName)},
        lat, lng, cell, city, 'UTC', ${hoursAgo('3000 + n')}
      from places`,
    `insert into posts (id, client_id, user_id, venue_id, lat, lng, cell, photo_key, blurhash, caption,
        occupancy, vibe, music, gender_ratio_women_pct, location_verified, from_library, like_count,
        status, tagged_at, created_at)
      select ${id('post', 'n')}, ${id('client', 'n')}, ${id('user', `floor(${random(3)} * ${users})`)},
        venue_id, lat, lng, cell, md5('photo' || n), 'TAM1yn|$fQ]Xo2fQfQfQfQ]Xo2fQ',
        'The second room just opened and the queue is moving',
        ${oneOf(4, ['empty', 'quiet', 'busy', 'packed'])}, ${oneOf(5, ['chill', 'lively', 'wild', 'lame'])},
        case when n % 20000 = 7777 then 'Jazz'
          else ${oneOf(10, ['House', 'melodic techno', 'Hip-hop', 'Pop'])} end,
        10 * floor(${random(6)} * 11), ${random(7)} < 0.8, false, (n % 4 = 0)::int,
        case when n % 50 = 49 then 'deleted' else 'published' end, ${age}, ${age}
      from generate_series(${posts - 1}, 0, -1) n
      join (select n as place, ${id('venue', 'n')} as venue_id, lat, lng, cell from places) p
        on place = case when n in (500, 600, 700) then ${busyVenues} + n / 100
          else floor(${random(8)} ^ 2 * ${busyVenues})::int end
      order by n desc`,
    `insert into likes (post_id, user_id, created_at)
      select ${id('post', 'n')}, ${id('user', `floor(${random(9)} * ${users})`)}, ${age}
      from generate_series(0, ${posts - 1}, 4) n`,
    `insert into friendships (user_id, other_id, state, created_at)
      select ${id('user', 'side[1]')}, ${id('user', 'side[2]')}, 'friends', ${hoursAgo(100)}
      from (select n as a, n + 1 as b from generate_series(1000, ${users - 2}) n
        union select n, (n + step) % 500 from generate_series(0, 499) n, generate_series(1, 10) step
        union select ${NARROW_RADAR_USER}, 700
        union select ${WIDE_RADAR_USER}, n from generate_series(700, 949) n) pairs,
      lateral (values (array[a, b]), (array[b, a])) sides(side)`,
    `insert into radar_venues (user_id, venue_id, created_at)
      select ${id('user', 'n')}, ${id('venue', `(n * 7 + k * 3) % ${busyVenues}`)}, ${hoursAgo(100)}
      from generate_series(0, ${users - 1}) n,
        generate_series(1, case when n = ${WIDE_RADAR_USER} then 250 when n < 1000 then 2 else n % 2 end) k`,
    `insert into blocks (blocker_id, blocked_id, created_at)
      select ${id('user', 'n')}, ${id('user', 'n + 25')}, ${hoursAgo(100)}
      from generate_series(5, ${users - 26}, 10) n`,
  ];
}

/** Indexes are built after the rows, and keys go unchecked, which is many times quicker. */
export async function insertCrowd(client: ClientBase, crowd: Crowd, more: string[] = []) {
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(`
    select indexname as name, indexdef as definition from pg_indexes
    where schemaname = 'public' and indexname not in (select conname from pg_constraint)`);
  await client.query(`begin; set local session_replication_role = replica;
    set local work_mem = '64MB'; set local maintenance_work_mem = '128MB'`);
  for (const { name } of indexes) await client.query(`drop index "${name}"`);
  await client.query(
    `create temporary table places on commit drop as select * from json_to_recordset($1)
      as place(n int, city text, lat float8, lng float8, cell int)`,
    [JSON.stringify(venuePlaces(crowd))],
  );
  for (const statement of [...statements(crowd), ...more]) await client.query(statement);
  for (const { definition } of indexes) await client.query(definition);
  await client.query('commit');
  await client.query('vacuum analyze');
}
