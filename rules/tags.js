import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { textField } from './fields.js';
import { foldText } from './text.js';

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;
// Unicode decomposition lengthens some scripts, and the folded tags must fit one B-tree entry.
const MAX_FOLDED_TAG_LENGTH = 70;

const tagSchema = textField.refine(
  (tag) => tag.length <= MAX_TAG_LENGTH && foldText(tag).length <= MAX_FOLDED_TAG_LENGTH,
  `Keep each tag to ${MAX_TAG_LENGTH} characters.`,
);

/** A label's tags as typed, without blanks or tags that differ only in case or accents. */
export const tagsSchema = z
  .array(tagSchema, 'Enter a list of tags.')
  .transform((tags) => uniqBy(tags, foldText).filter((tag) => foldText(tag) !== ''))
  .refine((tags) => tags.length <= MAX_TAG_COUNT, `A label takes up to ${MAX_TAG_COUNT} tags.`);

export function includesTag(tags, tag) {
  return tags.map(foldText).includes(foldText(tag));
}
