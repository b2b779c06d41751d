import { TRADITION_LABELS } from '../../../src/constants/lore.js';
import { getEntryOverline } from '../../../src/utils/lore/describeEntry.js';
import { joinDetails } from '../../../src/utils/text/joinDetails.js';

function buildEntryDocument(entry) {
  return {
    group: 'entry',
    targetType: 'entry',
    targetId: entry.id,
    title: entry.title,
    subtitle: joinDetails([entry.englishName, getEntryOverline(entry)]),
    emblem: entry.emblem,
    titles: [entry.title, entry.englishName],
    altNames: entry.altNames,
    body: [`${entry.summary}.`, entry.body, ...entry.steps.map((step) => step.text)].join('\n'),
  };
}

function buildRuneDocument(rune) {
  return {
    group: 'rune',
    targetType: 'rune',
    targetId: rune.id,
    title: rune.name,
    subtitle: rune.group,
    glyph: rune.glyph,
    titles: [rune.name],
    altNames: rune.altNames,
    body: [`${rune.keywords}.`, rune.history, rune.meaning].join('\n'),
  };
}

function buildWorkDocument(work, targetId) {
  return {
    group: 'work',
    targetType: 'work',
    targetId,
    title: work.title,
    subtitle: work.englishTitle === work.title ? work.extent : work.englishTitle,
    emblem: work.emblem,
    titles: [work.title, work.englishTitle],
    altNames: work.altNames ?? [],
    body: work.introduction,
  };
}

function buildObservanceDocument(observance) {
  return {
    group: 'observance',
    targetType: 'event',
    targetId: observance.id,
    title: observance.title,
    subtitle: TRADITION_LABELS[observance.tradition],
    emblem: observance.emblem,
    titles: [observance.title],
    altNames: observance.altNames,
    body: [`${observance.summary}.`, observance.description].join('\n'),
  };
}

function buildPassageDocument(passage, text) {
  return {
    group: 'passage',
    targetType: 'passage',
    targetId: passage.id,
    title: passage.citation,
    workTitle: text.title,
    titles: [],
    altNames: [],
    body: [passage.body, passage.note].filter(Boolean).join('\n'),
  };
}

/** Lists everything searchable, group by group. Among equal matches, an earlier document sorts first. */
export function listSearchDocuments({ works, entries, runes, observances }) {
  const texts = works.flatMap((work) => work.texts);
  const elderRunesFirst = runes.toSorted(
    (first, second) => Number(second.script === 'elder') - Number(first.script === 'elder'),
  );
  return [
    ...entries.map(buildEntryDocument),
    ...elderRunesFirst.map(buildRuneDocument),
    ...works
      .filter((work) => work.collection)
      .map((work) => buildWorkDocument(work.collection, work.id)),
    ...texts.map((text) => buildWorkDocument(text, text.id)),
    ...observances.map(buildObservanceDocument),
    ...texts.flatMap((text) =>
      text.chapters.flatMap((chapter) =>
        chapter.passages.map((passage) => buildPassageDocument(passage, text)),
      ),
    ),
  ];
}
