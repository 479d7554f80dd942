import { parseDegrees } from '@nightlife/contract/rules/degrees';
import Papa from 'papaparse';
import { fieldKey, hasField, readField, readOsmId, toFields } from './fields';
import { VenueFileError, type RawRecord } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = { name: 'name', lat: 'latitude', lng: 'longitude' } as const;
const HEADER_SEARCH_LINES = 50;
const TOTALS_ROUNDING = 0.01;

interface Header {
  delimiter: string;
  lineIndex: number;
  labels: string[];
  missing: string[];
}

export function readCsv(text: string): RawRecord[] {
  const lines = text.split(/\r\n?|\n/);
  const { delimiter, lineIndex, labels } = findHeader(lines);
  const { data, errors } = Papa.parse<string[]>(lines.slice(lineIndex + 1).join('\n'), {
    delimiter,
    newline: '\n',
  });
  const brokenRow = errors[0]?.row;
  const headerKey = labels.map(fieldKey).join();

  const records: RawRecord[] = [];
  let line = lineIndex + 2;
  for (const [row, cells] of data.entries()) {
    if (row === brokenRow) {
      throw new VenueFileError(
        `Line ${line} has a quotation mark that is not closed. Close it, and write a quotation mark inside a value twice ("").`,
      );
    }
    const isBlank = cells.every((cell) => !cell.trim());
    if (!isBlank && cells.map(fieldKey).join() !== headerKey) {
      records.push(toRecord(labels, cells, line));
    }
    line += cells.join().split('\n').length;
  }
  return endsInTotals(records) ? records.slice(0, -1) : records;
}

/** A spreadsheet's row of totals sums the coordinates too, and in a short list they look real. */
function endsInTotals(records: RawRecord[]): boolean {
  const summed = records.slice(0, -1).flatMap(({ position }) => (position?.lat ? position : []));
  const last = records.at(-1)?.position;
  if (!last || summed.length < 2) return false;
  return (['lat', 'lng'] as const).every((axis) => {
    const sum = summed.reduce((total, position) => total + position[axis], 0);
    return Math.abs(sum - last[axis]) < TOTALS_ROUNDING;
  });
}

/** Titles and notes may stand above the header, so it is known by its columns and not its place. */
function findHeader(lines: string[]): Header {
  const best = lines
    .slice(0, HEADER_SEARCH_LINES)
    .flatMap((line, lineIndex) => DELIMITERS.map((each) => asHeader(line, lineIndex, each)))
    .reduce((a, b) => (b.missing.length < a.missing.length ? b : a));
  if (best.missing.length > 0) {
    throw new VenueFileError(
      `No column was found for: ${best.missing.join(', ')}. A CSV file needs a header row with name, lat and lng.`,
    );
  }
  return best;
}

function asHeader(line: string, lineIndex: number, delimiter: string): Header {
  const labels = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
  const keys = labels.map(fieldKey);
  const missing = (['name', 'lat', 'lng'] as const)
    .filter((field) => !hasField(keys, field))
    .map((field) => REQUIRED_COLUMNS[field]);
  return { delimiter, lineIndex, labels, missing };
}

function toRecord(labels: string[], cells: string[], line: number): RawRecord {
  const fields = toFields(labels.map((label, column) => [label, cells[column]]));
  const lat = readField(fields, 'lat');
  const lng = readField(fields, 'lng');
  return {
    location: `line ${line}`,
    fields,
    position:
      lat && lng ? { lat: parseDegrees(lat, 'lat'), lng: parseDegrees(lng, 'lng') } : undefined,
    osmId: readOsmId(fields),
    misaligned: cells.slice(labels.length).some((cell) => cell.trim()),
  };
}
