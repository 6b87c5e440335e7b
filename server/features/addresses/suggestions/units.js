import { toDisplayCase } from './displayCase.js';
import { splitWords } from './vocabulary.js';

const DESIGNATOR_ABBREVIATIONS = new Map([
  ['apartment', 'apt'],
  ['building', 'bldg'],
  ['department', 'dept'],
  ['floor', 'fl'],
  ['lot', 'lot'],
  ['room', 'rm'],
  ['space', 'spc'],
  ['suite', 'ste'],
  ['trailer', 'trlr'],
  ['unit', 'unit'],
]);
const INTERCHANGEABLE_DESIGNATORS = ['apt', 'ste', 'unit'];

export const UNIT_DESIGNATORS = [...new Set([...DESIGNATOR_ABBREVIATIONS].flat())];

/** "#APARTMENT 2b" becomes "Apt 2B" and "2b" becomes "#2B". Text that names no unit becomes ''. */
export function formatUnit(text) {
  const words = text
    .toLowerCase()
    .split(/[\s#.,]+/)
    .filter(Boolean)
    .map((word) => DESIGNATOR_ABBREVIATIONS.get(word) ?? word);
  if (words.every((word) => UNIT_DESIGNATORS.includes(word))) return '';
  const unit = toDisplayCase(words.join(' '));
  const startsWithIdentifier = words[0].length === 1 || /\d/.test(words[0]);
  return startsWithIdentifier ? `#${unit}` : unit;
}

/** The `unit_key` of a result of `formatUnit`. */
export function getUnitKey(unit) {
  return splitWords(unit)
    .filter((word) => !INTERCHANGEABLE_DESIGNATORS.includes(word))
    .join(' ');
}
