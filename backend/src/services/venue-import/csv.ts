import { parseDegrees } from '@nightlife/contract/rules/degrees';
import Papa from 'papaparse';
import { chooseColumns, requireColumns, type Picks } from './columns';
import { Fields, readOsmId } from './fields';
import {
  VenueFileError,
  type Columns,
  type FieldName,
  type RawRecord,
  type Reading,
} from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED: FieldName[] = ['name', 'latitude', 'longitude'];
const HEADER_SEARCH_LINES = 50;
const TOTALS_ROUNDING = 0.01;

interface Header {
  delimiter: string;
  lineIndex: number;
  labels: string[];
  /** How many of the required fields it has a column for. */
  fit: number;
}

export function readCsv(text: string, picks: Picks): Reading & { records: RawRecord[] } {
  const lines = text.split(/\r\n?|\n/);
  const { delimiter, lineIndex, labels } = findHeader(lines, picks);
  const reading = requireColumns(labels, picks, REQUIRED);
  const { data, errors } = Papa.parse<string[]>(lines.slice(lineIndex + 1).join('\n'), {
    delimiter,
    newline: '\n',
  });
  const brokenRow = errors[0]?.row;
  const isHeader = (cells: string[]): boolean =>
    labels.every((label, column) => label.toLowerCase() === cells[column]?.trim().toLowerCase());

  const records: RawRecord[] = [];
  let line = lineIndex + 2;
  for (const [row, cells] of data.entries()) {
    if (row === brokenRow) {
      throw new VenueFileError(
        `Line ${line} has a quotation mark that is not closed. Close it, and write a quotation mark inside a value twice ("").`,
      );
    }
    const isBlank = cells.every((cell) => !cell.trim());
    if (!isBlank && !isHeader(cells)) {
      records.push(toRecord(labels, reading.columns, cells, line));
    }
    line += cells.join().split('\n').length;
  }
  return { ...reading, records: endsInTotals(records) ? records.slice(0, -1) : records };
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
function findHeader(lines: string[], picks: Picks): Header {
  return lines
    .slice(0, HEADER_SEARCH_LINES)
    .flatMap((line, lineIndex) => DELIMITERS.map((each) => asHeader(line, lineIndex, each, picks)))
    .reduce((a, b) => (b.fit > a.fit ? b : a));
}

function asHeader(line: string, lineIndex: number, delimiter: string, picks: Picks): Header {
  const labels = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map((cell) =>
    cell.trim(),
  );
  const { columns, undecided } = chooseColumns(labels, picks);
  // A set, because split at the wrong separator a header is one label that has every field's word.
  const found = new Set(
    REQUIRED.flatMap((field) => (columns[field] ?? undecided[field])?.[0] ?? []),
  );
  return { delimiter, lineIndex, labels, fit: found.size };
}

function toRecord(labels: string[], columns: Columns, cells: string[], line: number): RawRecord {
  const fields = new Fields(labels.map((label, column) => [label, cells[column]]));
  const lat = fields.firstOf(columns.latitude);
  const lng = fields.firstOf(columns.longitude);
  return {
    location: `line ${line}`,
    fields,
    position:
      lat && lng ? { lat: parseDegrees(lat, 'lat'), lng: parseDegrees(lng, 'lng') } : undefined,
    osmId: readOsmId(fields),
    misaligned: cells.slice(labels.length).some((cell) => cell.trim()),
  };
}
