import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import { getCaptionType } from './captions.js';
import { convertVcard } from './vcard.js';

const TABLE_DELIMITERS = ['\t', ',', ';', '|'];
const MIN_HEADER_CAPTION_COUNT = 3;
const SECTION_TYPES = new Set(['shipping', 'billing', 'sender']);

// Where some apps drop line breaks: "Jane Doe|123 Main St|Springfield, IL 62701|United States".
const LOST_LINE_BREAK_PATTERNS = [
  /(?<= \p{Lu}\p{Ll}{1,20})(?=\d{1,6} \p{Lu})/gu,
  /(?<= (?:St|Street|Ave|Avenue|Rd|Road|Dr|Drive|Ln|Lane|Blvd|Way|Ct|Pl|\d{1,5}|\d{5}-\d{4}))(?=\p{Lu}\p{Ll}{2})/gu,
];

function separateJoinedLines(text) {
  return LOST_LINE_BREAK_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), text);
}

function isHeaderRow(cells) {
  return cells.filter(getCaptionType).length >= MIN_HEADER_CAPTION_COUNT;
}

function parseFirstRows(text, delimiter) {
  try {
    return parseCsv(text, {
      delimiter,
      to: 2,
      relax_quotes: true,
      relax_column_count_less: true,
      skip_empty_lines: true,
    });
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

/** Rewrites a header row and its first data row as "Caption: value" lines. Returns undefined for other text. */
function convertTable(text) {
  const [firstLine] = text.trimStart().split('\n', 1);
  const delimiter = TABLE_DELIMITERS.find((candidate) => isHeaderRow(firstLine.split(candidate)));
  if (!delimiter) return undefined;
  const [captions, values] = parseFirstRows(text, delimiter);
  return values
    ?.flatMap((value, index) =>
      value.trim() ? [`${captions[index].trim()}: ${value.trim()}`] : [],
    )
    .join('\n');
}

/** Keeps the shipping column where billing and shipping addresses are side by side. */
function selectShippingColumn(text) {
  const rows = text.split('\n').map((line) => line.split(/\t| {3,}/));
  const headerIndex = rows.findIndex(
    (cells) => cells.length === 2 && cells.every((cell) => SECTION_TYPES.has(getCaptionType(cell))),
  );
  if (headerIndex === -1) return undefined;
  const columnIndex = rows[headerIndex].map(getCaptionType).indexOf('shipping');
  if (columnIndex === -1) return undefined;
  return rows
    .slice(headerIndex)
    .map((cells) => cells[columnIndex] ?? '')
    .join('\n');
}

function splitSections(text) {
  const sections = [{ type: '', lines: [] }];
  for (const line of text.split('\n')) {
    const type = getCaptionType(line.split(':', 1)[0]);
    // "From: ann@example.com" is a mail header and "Shipping: $5" a price; neither starts a section.
    if (SECTION_TYPES.has(type) && !/[@$€£]/.test(line)) sections.push({ type, lines: [] });
    sections.at(-1).lines.push(line);
  }
  return sections.map(({ type, lines }) => ({ type, text: lines.join('\n') }));
}

/** Removes billing and sender sections from text that also has a shipping section. */
function selectShippingSections(text) {
  const sections = splitSections(text);
  const selected = sections.filter(({ type }) => type !== 'billing' && type !== 'sender');
  const hasShippingSection = selected.some(({ type }) => type === 'shipping');
  if (!hasShippingSection || selected.length === sections.length) return undefined;
  return selected.map((section) => section.text).join('\n');
}

/** Rewrites the layouts whose meaning depends on columns or distant headings, which a sequence model cannot see. */
export function simplifyLayout(text) {
  return (
    convertVcard(text) ??
    convertTable(text) ??
    selectShippingColumn(text) ??
    selectShippingSections(text) ??
    separateJoinedLines(text)
  );
}
