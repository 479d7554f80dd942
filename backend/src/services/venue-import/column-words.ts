import type { FieldName } from './records';

interface FieldWords {
  /** Headers that are this field, best first, as `fieldKey` spells them. */
  known: string[];
  /** A longer header that has one of these words may be this field. */
  words: string[];
  /** Headers that are this field only if no other is. */
  lastResort?: string[];
  /** Whether the one header with its word counts, even beside words that we do not know. */
  takesUnknownWords?: boolean;
}

const list = (words: string): string[] => words.split(/\s+/);

export const FIELD_WORDS: Record<FieldName, FieldWords> = {
  name: {
    known: list(`name venuename tradingname tradename tradingas dbaname dba doingbusinessasname
      doingbusinessas venue placename businessname`),
    words: ['name'],
    lastResort: list('title establishment premises place'),
    takesUnknownWords: true,
  },
  latitude: {
    known: list('lat latitude'),
    words: list('lat latitude'),
    lastResort: list('y ycoordinate ycoord pointy'),
    takesUnknownWords: true,
  },
  longitude: {
    known: list('lng lon long longitude'),
    words: list('lng lon long longitude'),
    lastResort: list('x xcoordinate xcoord pointx'),
    takesUnknownWords: true,
  },
  address: {
    known: list('address fulladdress addrfull streetaddress addr'),
    words: list('address addr'),
    takesUnknownWords: true,
  },
  street: { known: list('street addrstreet streetname addrplace'), words: ['street'] },
  'house number': { known: list('housenumber addrhousenumber streetnumber'), words: [] },
  city: { known: list('city addrcity cityname town locality'), words: list('city town') },
  category: { known: list('category type kind venuetype'), words: list('category type') },
  website: {
    known: list('website contactwebsite homepage webaddress url'),
    words: list('website web url'),
  },
  'opening hours': {
    known: list('openinghours openingtimes hours hoursofoperation operatinghours openhours'),
    words: ['hours'],
  },
};

/** Words that say "of the venue". Of several headers, the one whose word comes first here wins. */
export const VENUE_WORDS = list(`venue trading trade dba business premises premise establishment bar
  pub club nightclub restaurant outlet facility place site location physical property building`);

export const FILLER_WORDS = new Set(
  list('of the s full line 1 geo gps wgs 84 decimal degrees deg dd coordinate coord'),
);

/** A header with one of these is about something else: "Owner name", "Email address". */
export const OTHER_THINGS = new Set(
  list(`owner licensee licence license holder applicant manager operator contact person first last
    user agent company legal mail mailing postal billing email ip web website old former street road
    city town suburb area ward district borough county state country neighbourhood neighborhood block
    authority council category type file sheet id code number description name`),
);
