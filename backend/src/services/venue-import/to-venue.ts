import { TEXT_LIMITS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { fitsLength } from '@nightlife/contract/rules/text-length';
import type { Fields } from './fields';
import type { Columns, ImportedVenue, RawRecord, SkipReason } from './records';

const NIGHTLIFE_AMENITIES = new Set([
  'arts_centre',
  'bar',
  'biergarten',
  'casino',
  'concert_hall',
  'events_venue',
  'hookah_lounge',
  'karaoke_box',
  'lounge',
  'music_venue',
  'nightclub',
  'pub',
  'stripclub',
  'theatre',
]);

/** A record with one of these keys is described by OpenStreetMap tags, whatever its format. */
const OSM_KEYS = ['amenity', 'disusedamenity', 'highway', 'leisure', 'shop', 'tourism'];

/** Applies the rules that are the same for every format. */
export function toVenue(
  record: RawRecord,
  columns: Columns,
  isOsmTagged: boolean,
): ImportedVenue | SkipReason {
  const { fields, position, osmId } = record;
  if (record.misaligned) return 'misaligned';

  const taggedCategory = nightlifeCategory(fields);
  const saysWhatItIs = isOsmTagged || OSM_KEYS.some((key) => fields.tag(key));
  if (saysWhatItIs && !taggedCategory) return 'not_nightlife';

  const name = fields.firstOf(columns.name);
  if (!name) return 'no_name';
  // Geocoders and spreadsheets write 0, 0 for "unknown".
  if (!position || (position.lat === 0 && position.lng === 0)) return 'no_position';
  if (!isOnEarth(position)) return 'bad_position';

  const address = readAddress(fields, columns);
  const city = fields.firstOf(columns.city);
  const category = taggedCategory ?? fields.firstOf(columns.category);
  const fits =
    fitsLength(name, TEXT_LIMITS.venueName) &&
    fitsLength(address ?? '', TEXT_LIMITS.address) &&
    fitsLength(city ?? '', TEXT_LIMITS.venueName) &&
    fitsLength(category ?? '', TEXT_LIMITS.category);
  if (!fits) return 'too_long';

  return { externalPlaceId: osmId && `osm:${osmId}`, name, ...position, address, city, category };
}

function nightlifeCategory(fields: Fields): string | undefined {
  const tag = (key: string): string | undefined => fields.tag(key)?.toLowerCase();
  const amenities = tag('amenity')?.split(/ ?; ?/) ?? [];
  const amenity = amenities.find((each) => NIGHTLIFE_AMENITIES.has(each));
  if (amenity) return amenity;
  if (tag('leisure') === 'dance') return 'nightclub';
  if (tag('club') === 'music') return 'music_venue';
  return tag('bar') === 'yes' ? 'bar' : undefined;
}

function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function readAddress(fields: Fields, columns: Columns): string | undefined {
  const street = fields.firstOf(columns.street);
  const streetAddress =
    street && `${street} ${fields.firstOf(columns['house number']) ?? ''}`.trim();
  return fields.firstOf(columns.address) ?? streetAddress;
}
