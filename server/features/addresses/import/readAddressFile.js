import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { parse as createCsvParser } from 'csv-parse';
import gunzipMaybe from 'gunzip-maybe';
import mapKeys from 'lodash/mapKeys.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import noop from 'lodash/noop.js';
import splitLines from 'split2';
import {
  countMissingColumns,
  findLayout,
  getColumnKey,
  OPEN_ADDRESSES_LAYOUT,
  UnknownLayoutError,
} from './layouts.js';

// Bounds memory when a quote is never closed or a file has no line ends.
const MAX_ROW_LENGTH = 1024 * 1024;
// The layout must be evident within this many rows, which leaves room for a title above a header.
const MAX_LEADING_ROW_COUNT = 20;

const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
};

/** Returns the last stream. An error in any stream is thrown to the code that iterates over it. */
function connectStreams(...streams) {
  return pipeline(...streams, noop);
}

/** Consumes `rowIterator` up to and including the header row, and returns that row. */
async function readHeader(rowIterator) {
  const leadingRows = [];
  while (leadingRows.length < MAX_LEADING_ROW_COUNT) {
    const { value: row, done } = await rowIterator.next();
    if (done) break;
    if (findLayout(row)) return row;
    leadingRows.push(row);
  }
  throw new UnknownLayoutError(minBy(leadingRows, countMissingColumns) ?? []);
}

async function* readCsvRecords(chunks, sampleText) {
  // The delimiter_auto option of csv-parse 7.0 throws on quoted and on non-ASCII text.
  const delimiter = maxBy(DELIMITERS, (character) => sampleText.split(character).length);
  const rows = connectStreams(chunks, createCsvParser({ ...CSV_OPTIONS, delimiter }));
  const rowIterator = rows[Symbol.asyncIterator]();
  const header = await readHeader(rowIterator);
  const layout = findLayout(header);
  const getColumnIndex = memoize((name) => header.map(getColumnKey).indexOf(getColumnKey(name)));
  for await (const row of rowIterator) {
    // An unquoted delimiter has shifted this row's values into the wrong columns.
    const hasExtraValues = row.slice(header.length).some((value) => value.trim());
    yield hasExtraValues
      ? null
      : layout.readRecord((name) => row[getColumnIndex(name)]?.trim() ?? '');
  }
}

function normalizeKeys(object) {
  return mapKeys(object, (_, name) => name.toLowerCase());
}

function parseFeature(line) {
  try {
    // GDAL writes one feature a line, each followed by a comma.
    const { properties, geometry } = normalizeKeys(JSON.parse(line.replace(/,$/, '')));
    const [lon, lat] = geometry?.coordinates ?? [];
    return { lon, lat, ...normalizeKeys(properties) };
  } catch {
    return null;
  }
}

async function* readGeoJsonRecords(chunks) {
  const lines = connectStreams(chunks, splitLines(/[\r\n]+/, { maxLength: MAX_ROW_LENGTH }));
  let isLayoutKnown = false;
  let leadingRowCount = 0;
  let propertyNames = [];
  for await (const line of lines) {
    // trim() also removes a byte-order mark.
    if (!line.trim()) continue;
    const values = parseFeature(line.trim());
    if (!isLayoutKnown) {
      if (values) propertyNames = Object.keys(values);
      // JSON writers may omit empty properties, so only these two are required.
      isLayoutKnown = propertyNames.includes('number') && propertyNames.includes('street');
      leadingRowCount += 1;
      if (!isLayoutKnown && leadingRowCount === MAX_LEADING_ROW_COUNT) break;
    }
    const getValue = (name) => String(values[name.toLowerCase()] ?? '').trim();
    yield values && OPEN_ADDRESSES_LAYOUT.readRecord(getValue);
  }
  if (!isLayoutKnown) throw new UnknownLayoutError(propertyNames);
}

async function* prependChunk(firstChunk, chunkIterator) {
  yield firstChunk;
  yield* chunkIterator;
}

/**
 * Streams a file of OpenAddresses CSV, OpenAddresses GeoJSON lines or National Address Database
 * text, gzipped or not. The content determines the format; the file's name is ignored.
 *
 * @returns {AsyncGenerator<import('./layouts.js').AddressRecord | null>} Null for a malformed row.
 * @throws {UnknownLayoutError}
 */
export async function* readAddressFile(filePath) {
  // gunzip-maybe returns a legacy stream, which is not async iterable.
  const content = connectStreams(createReadStream(filePath), gunzipMaybe(), new PassThrough());
  try {
    const chunkIterator = content[Symbol.asyncIterator]();
    const { value: firstChunk, done } = await chunkIterator.next();
    if (done) throw new Error('The file is empty.');
    const chunks = prependChunk(firstChunk, chunkIterator);
    const sampleText = firstChunk.toString().trimStart();
    yield* sampleText.startsWith('{')
      ? readGeoJsonRecords(chunks)
      : readCsvRecords(chunks, sampleText);
  } finally {
    content.destroy();
  }
}
