import { ENTRY_FACT_LABELS } from '../../constants/entries.js';
import {
  CATEGORY_LABELS_BY_TYPE,
  ENTRY_TYPE_LABELS,
  TRADITION_LABELS,
} from '../../constants/lore.js';

/** The line above the title. A "god" may be a giant or a Valkyrie, so its category replaces its type. */
export function getEntryOverline({ type, category, tradition }) {
  const categoryLabel = CATEGORY_LABELS_BY_TYPE[type][category];
  if (type === 'name') {
    return `${categoryLabel} name · Old Norse`;
  }
  const isCategoryShown = type === 'god' || category === 'rite';
  return `${TRADITION_LABELS[tradition]} · ${isCategoryShown ? categoryLabel : ENTRY_TYPE_LABELS[type]}`;
}

export function listOtherNames({ title, englishName, altNames }) {
  return [...new Set([englishName, ...altNames])].filter((name) => name && name !== title);
}

export function listEntryFacts(entry) {
  return Object.entries(ENTRY_FACT_LABELS).map(([field, label]) => ({
    label,
    value: entry[field],
  }));
}

/** Several passages of a prose chapter share one citation, which then opens the first that is cited. */
export function listDistinctCitations(citations) {
  return citations.filter(
    ({ citation }, index) => citations.findIndex((other) => other.citation === citation) === index,
  );
}

/** The linked entries that the screen does not already show as kin or as an opponent. */
export function listRelatedEntries({ linkedEntries, kin, ragnarokOpponents }) {
  const shownIds = [...kin.map(({ entryId }) => entryId), ...ragnarokOpponents.map(({ id }) => id)];
  return linkedEntries.filter(({ id }) => !shownIds.includes(id));
}

/** Returns [{ relation, relatives }], in order of first mention. */
export function groupKin(kin) {
  return [...new Set(kin.map(({ relation }) => relation))].map((relation) => ({
    relation,
    relatives: kin.filter((relative) => relative.relation === relation),
  }));
}

/** What Listen reads aloud, without the citations. */
export function listSpokenTexts({ title, summary, paragraphs, steps }) {
  const paragraphTexts = paragraphs.map(
    ({ heading, segments }) => heading ?? segments.map((segment) => segment.text ?? '').join(''),
  );
  return [title, summary, ...paragraphTexts, ...steps.map((step) => step.text)];
}
