import { z } from 'zod';
import { readPicks, requireColumns, type Picks } from './columns';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readOverpass } from './overpass';
import { VenueFileError, type RawRecord, type Reading, type VenueFile } from './records';
import { readExtras } from './extras';
import { toVenue } from './to-venue';

const FORMATS = 'Venues are read from Overpass JSON, GeoJSON and CSV.';
const NOT_UTF8 =
  'The file is not UTF-8 text. In Excel, use Save As and choose "CSV UTF-8"; in a text editor, save it with the encoding UTF-8.';

/** Reads a venue file in any supported format, which it tells from the content and not the name. */
export function readVenueFile(bytes: Uint8Array, columnOptions: string[] = []): VenueFile {
  const picks = readPicks(columnOptions);
  const text = decode(bytes);
  const start = text.trimStart()[0];
  if (!start) throw new VenueFileError('The file is empty.');
  if (start === '<') throw new VenueFileError(`The file is XML or HTML. ${FORMATS}`);
  if (start === '{' || start === '[') return readJson(text, picks);
  if (/"(features|elements)"\s*:\s*\[/.test(text)) {
    throw new VenueFileError('The file has other text before its JSON. It must start with "{".');
  }
  const { records, ...reading } = readCsv(text, picks);
  return sortRecords(records, reading, false);
}

function decode(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark is valid UTF-8 as long as it is all ASCII, but full of NULs.
  if (bytes.includes(0)) throw new VenueFileError(`Byte ${bytes.indexOf(0)} is a NUL. ${NOT_UTF8}`);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new VenueFileError(NOT_UTF8, { cause });
  }
}

function readJson(text: string, picks: Picks): VenueFile {
  const sort = (records: RawRecord[], isOsmTagged: boolean): VenueFile => {
    const labels = [...new Set(records.flatMap(({ fields }) => fields.labels()))];
    // OpenStreetMap has many unnamed bars, so a file of those alone is no mistake.
    const mayLackNames = records.every(({ osmId }) => osmId);
    const reading = requireColumns(labels, picks, mayLackNames ? [] : ['name']);
    // The position comes from the geometry.
    for (const fields of [reading.columns, reading.undecided]) {
      delete fields.latitude;
      delete fields.longitude;
    }
    return sortRecords(records, reading, isOsmTagged);
  };
  try {
    const json = JSON.parse(text) as Record<string, unknown>;
    if ('elements' in json) return sort(readOverpass(json), true);
    if ('features' in json) return sort(readGeoJson(json), false);
    if (json.type === 'Feature') return sort(readGeoJson({ features: [json] }), false);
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

function sortRecords(records: RawRecord[], reading: Reading, isOsmTagged: boolean): VenueFile {
  const file: VenueFile = { ...reading, venues: [], skips: [], trimmed: [] };
  for (const record of records) {
    const { location } = record;
    const result = toVenue(record, reading.columns, isOsmTagged);
    if (typeof result === 'string') {
      file.skips.push({ location, reason: result });
      continue;
    }
    const { isTrimmed, ...extras } = readExtras(record.fields, reading.columns);
    file.venues.push({ location, venue: { ...result, ...extras } });
    if (isTrimmed) file.trimmed.push(location);
  }
  return file;
}
