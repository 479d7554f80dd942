import { z } from 'zod';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readOverpass } from './overpass';
import { VenueFileError, type RawRecord, type VenueFile } from './records';
import { toVenue } from './to-venue';

const FORMATS = 'Venues are read from Overpass JSON, GeoJSON and CSV.';
const NOT_UTF8 =
  'The file is not UTF-8 text. In Excel, use Save As and choose "CSV UTF-8"; in a text editor, save it with the encoding UTF-8.';

/** Reads a venue file in any supported format, which it tells from the content and not the name. */
export function readVenueFile(bytes: Uint8Array): VenueFile {
  const text = decode(bytes);
  const start = text.trimStart()[0];
  if (!start) throw new VenueFileError('The file is empty.');
  if (start === '<') throw new VenueFileError(`The file is XML or HTML. ${FORMATS}`);
  return start === '{' || start === '[' ? readJson(text) : sortRecords(readCsv(text), false);
}

function decode(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark is valid UTF-8 as long as it is all ASCII, but full of NULs.
  if (bytes.includes(0)) throw new VenueFileError(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new VenueFileError(NOT_UTF8, { cause });
  }
}

function readJson(text: string): VenueFile {
  try {
    const json = JSON.parse(text) as Record<string, unknown>;
    if ('elements' in json) return sortRecords(readOverpass(json), true);
    if ('features' in json) return sortRecords(readGeoJson(json), false);
    if (json.type === 'Feature') return sortRecords(readGeoJson({ features: [json] }), false);
  } catch (cause) {
    if (cause instanceof SyntaxError) {
      throw new VenueFileError(`The file is not valid JSON: ${cause.message}`, { cause });
    }
    const issue = cause instanceof z.ZodError && cause.issues[0];
    if (!issue) throw cause;
    throw new VenueFileError(`At ${issue.path.join('.')}: ${issue.message}.`, { cause });
  }
  throw new VenueFileError(`The JSON has neither "elements" nor "features". ${FORMATS}`);
}

function sortRecords(records: RawRecord[], isOsmTagged: boolean): VenueFile {
  const file: VenueFile = { venues: [], skips: [] };
  for (const record of records) {
    const { location } = record;
    const result = toVenue(record, isOsmTagged);
    if (typeof result === 'string') file.skips.push({ location, reason: result });
    else file.venues.push({ location, venue: result });
  }
  return file;
}
