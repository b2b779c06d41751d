import { array, object, string } from 'yup';

import {
  MAX_TAG_LENGTH,
  MAX_TAG_SUGGESTIONS,
  MAX_TAGS_PER_NOTE,
  STARTER_TAGS,
} from '../../constants/journal.js';
import { normalizeSearchText } from '../search/normalizeSearchText.js';

/** Splits typed text at commas and hash signs: " #Yule, Full  moon" gives ["yule", "full moon"]. */
function parseTagInput(tagInput) {
  return tagInput
    .normalize('NFC')
    .toLowerCase()
    .split(/[,#\n]/)
    .map((tag) => tag.replace(/[\s\0]+/g, ' ').trim())
    .filter(Boolean);
}

/** Appends the typed tags. One that differs from a known tag only in accents takes its spelling. */
export function addTypedTags(tags, tagInput, knownTags = []) {
  const allTags = [...tags];
  for (const typedTag of parseTagInput(tagInput)) {
    const isSameTag = (tag) => normalizeSearchText(tag) === normalizeSearchText(typedTag);
    if (!allTags.some(isSameTag)) {
      allTags.push(knownTags.find(isSameTag) ?? typedTag);
    }
  }
  return allTags;
}

/** The rules of the editor's form. truncateNoteEdit keeps the title and the body within their limits. */
export const noteFormSchema = object({
  tags: array(),
  tagInput: string()
    .test(
      'tagLength',
      `A tag holds up to ${MAX_TAG_LENGTH} characters. Shorten it to add it.`,
      (tagInput) => parseTagInput(tagInput).every((tag) => tag.length <= MAX_TAG_LENGTH),
    )
    .test(
      'tagCount',
      `An entry holds up to ${MAX_TAGS_PER_NOTE} tags. Remove one to add another.`,
      (tagInput, { parent }) => addTypedTags(parent.tags, tagInput).length <= MAX_TAGS_PER_NOTE,
    ),
});

/** The form's tags, including one that is typed but not yet confirmed, if it is valid. */
export function collectTags({ tags, tagInput }, knownTags) {
  return tagInput && noteFormSchema.isValidSync({ tags, tagInput })
    ? addTypedTags(tags, tagInput, knownTags)
    : tags;
}

export function suggestTags({ tags, tagInput }, knownTags) {
  if (tags.length >= MAX_TAGS_PER_NOTE) {
    return [];
  }
  const typedText = normalizeSearchText(parseTagInput(tagInput).pop() ?? '');
  return [...new Set([...knownTags, ...STARTER_TAGS])]
    .filter((tag) => !tags.includes(tag) && normalizeSearchText(tag).includes(typedText))
    .slice(0, MAX_TAG_SUGGESTIONS);
}
