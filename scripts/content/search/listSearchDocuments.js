import { TRADITION_LABELS } from '../../../src/constants/lore.js';
import { getEntryOverline } from '../../../src/utils/lore/describeEntry.js';

function describeEntry(entry) {
  return {
    group: 'entry',
    targetType: 'entry',
    targetId: entry.id,
    title: entry.title,
    subtitle: [entry.englishName, getEntryOverline(entry)].filter(Boolean).join(' · '),
    emblem: entry.emblem,
    titles: [entry.title, entry.englishName],
    altNames: entry.altNames,
    body: [`${entry.summary}.`, entry.body, ...entry.steps.map((step) => step.text)].join('\n'),
  };
}

function describeRune(rune) {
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

function describeWork(work, targetId) {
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

function describeObservance(observance) {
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

function describePassage(passage) {
  return {
    group: 'passage',
    targetType: 'passage',
    targetId: passage.id,
    title: passage.citation,
    titles: [],
    altNames: [],
    body: [passage.body, passage.note].filter(Boolean).join('\n'),
  };
}

/** Lists everything searchable, group by group. Among equal matches, an earlier document sorts first. */
export function listSearchDocuments({ works, entries, runes, observances }) {
  const texts = works.flatMap((work) => work.texts);
  const elderRunesFirst = runes.toSorted((first, second) => Number(second.script === 'elder') - Number(first.script === 'elder'));
  return [
    ...entries.map(describeEntry),
    ...elderRunesFirst.map(describeRune),
    ...works.filter((work) => work.collection).map((work) => describeWork(work.collection, work.id)),
    ...texts.map((text) => describeWork(text, text.id)),
    ...observances.map(describeObservance),
    ...texts.flatMap((text) => text.chapters.flatMap((chapter) => chapter.passages.map(describePassage))),
  ];
}
