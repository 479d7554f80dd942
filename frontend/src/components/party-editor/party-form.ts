import { HOST_ROLES, type HostRole } from '@nightlife/contract/enums';
import {
  addDays,
  fromWallClock,
  toWallClock,
  type CalendarDate,
  type WallClock,
} from '@nightlife/contract/rules/nights';
import {
  coHostInput,
  partyInput,
  type Party,
  type PartyInput,
} from '@nightlife/contract/schemas/party';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { z } from 'zod';
import type { KnownVenue } from '../../queries/local-venues';
import {
  offersInputOf,
  offersValuesOf,
  validateOffers,
  type OffersValues,
} from '../offers/offers-form';

/** Dates and times stay as the venue's clock shows them until the form is sent. */
export interface PartyValues {
  title: string;
  description: string;
  venue: KnownVenue | null;
  startDate: CalendarDate;
  startTime: string;
  endDate: CalendarDate;
  endTime: string;
  /** A saved flyer has a key, a freshly picked one a file. */
  flyer: { key: string | null; uri?: string };
  myRole: HostRole;
  coHosts: { username: string; role: HostRole }[];
  offers: OffersValues;
}

export function newPartyValues(venue: KnownVenue | null, now: number): PartyValues {
  const today = format(now, 'yyyy-MM-dd');
  return {
    title: '',
    description: '',
    venue,
    startDate: today,
    startTime: '22:00',
    endDate: addDays(today, 1),
    endTime: '04:00',
    flyer: { key: null },
    myRole: 'promoter',
    coHosts: [],
    offers: offersValuesOf(),
  };
}

export function partyValuesOf(party: Party): PartyValues {
  const { title, description, venue } = party;
  const [startDate = '', startTime = ''] = toWallClock(party.startsAt, venue.timeZone).split('T');
  const [endDate = '', endTime = ''] = toWallClock(party.endsAt, venue.timeZone).split('T');
  return {
    title,
    description,
    venue,
    startDate,
    startTime,
    endDate,
    endTime,
    flyer: { key: party.flyerKey },
    myRole: party.myRole ?? 'promoter',
    coHosts: party.hosts
      .filter(({ person }) => person.id !== party.createdBy)
      .map(({ person, role }) => ({ username: person.username, role })),
    offers: offersValuesOf(party),
  };
}

const startOf = (values: PartyValues): WallClock => `${values.startDate}T${values.startTime}`;
const endOf = (values: PartyValues): WallClock => `${values.endDate}T${values.endTime}`;

export function movesParty(before: PartyValues, after: PartyValues): boolean {
  const placeAndTime = (values: PartyValues): string =>
    [values.venue?.id, startOf(values), endOf(values)].join();
  return placeAndTime(before) !== placeAndTime(after);
}

function issuesIn(errors: unknown, path: string[]): { path: string[]; message: string }[] {
  if (typeof errors === 'string') return [{ path, message: errors }];
  return Object.entries(errors ?? {}).flatMap(([key, inner]) => issuesIn(inner, [...path, key]));
}

const date = z.iso.date({ error: () => t('partyEditor.dateMissing') });
const time = z.iso.time({ precision: -1, error: () => t('partyEditor.timeMissing') });

export const partySchema = z
  .object({
    title: partyInput.shape.title,
    description: partyInput.shape.description,
    venue: z.custom<KnownVenue>(Boolean, {
      error: () => t('partyEditor.venueMissing'),
      abort: false,
    }),
    startDate: date,
    startTime: time,
    endDate: date,
    endTime: time,
    flyer: z.custom<PartyValues['flyer']>(),
    myRole: z.enum(HOST_ROLES),
    coHosts: z.array(
      coHostInput.extend({
        username: z
          .string()
          .overwrite((typed) => typed.trim().replace(/^@/, ''))
          .pipe(coHostInput.shape.username),
      }),
    ),
    offers: z.custom<OffersValues>().superRefine((offers, context) => {
      for (const issue of issuesIn(validateOffers(offers), [])) {
        context.addIssue({ code: 'custom', ...issue });
      }
    }),
  })
  .refine((values) => endOf(values) > startOf(values), {
    path: ['endTime'],
    error: () => t('partyEditor.endsTooSoon'),
  });

export type ValidPartyValues = z.infer<typeof partySchema>;

/** An untouched time is sent back as it came, since a wall clock shows one hour of the year twice. */
function instantOf(wallClock: WallClock, timeZone: string, saved: string | undefined): string {
  if (saved && toWallClock(saved, timeZone) === wallClock) return saved;
  return fromWallClock(wallClock, timeZone).toISOString();
}

export function partyInputOf(
  values: ValidPartyValues,
  timeZone: string,
  saved: Party | undefined,
): Omit<PartyInput, 'clientId' | 'status' | 'flyerKey' | 'myRole' | 'coHosts'> {
  return {
    venueId: values.venue.id,
    title: values.title,
    description: values.description,
    startsAt: instantOf(startOf(values), timeZone, saved?.startsAt),
    endsAt: instantOf(endOf(values), timeZone, saved?.endsAt),
    ...offersInputOf(values.offers),
  };
}
