import path from 'node:path';

import { compileEntry, convertNameToEntry } from './lore/compileEntry.js';
import { compileObservance } from './lore/compileObservance.js';
import { compileRune } from './lore/compileRune.js';
import { createReferenceResolver } from './lore/createReferenceResolver.js';
import { linkPassages } from './lore/linkPassages.js';
import { loadPages } from './lore/loadPages.js';
import { readYamlRecords } from './readYamlFile.js';
import { entrySchema, nameSchema } from './schemas/entrySchema.js';
import { observanceSchema } from './schemas/observanceSchema.js';
import { quizQuestionSchema } from './schemas/quizQuestionSchema.js';
import { runeSchema } from './schemas/runeSchema.js';
import { loadWorks } from './texts/loadWorks.js';
import { EMBLEMS } from '../../src/constants/emblems.js';
import { CATEGORY_LABELS_BY_TYPE } from '../../src/constants/lore.js';

const ENTRY_TYPES = Object.keys(CATEGORY_LABELS_BY_TYPE);

function compareEntries(first, second) {
  return (
    ENTRY_TYPES.indexOf(first.type) - ENTRY_TYPES.indexOf(second.type) ||
    Number(second.isMajor ?? false) - Number(first.isMajor ?? false)
  );
}

/** Reads, validates and cross-references a content directory. Throws a ContentError at the first fault. */
export async function loadContent(contentDirectory) {
  const readRecords = (directoryName, schema) =>
    readYamlRecords(path.join(contentDirectory, directoryName), schema);

  const works = loadWorks(path.join(contentDirectory, 'texts'));
  const texts = works.flatMap((work) => work.texts);
  const passages = texts.flatMap((text) => text.chapters).flatMap((chapter) => chapter.passages);
  const entryRecords = [
    ...readRecords('entries', entrySchema),
    ...readRecords('names', nameSchema).map(convertNameToEntry),
  ];
  const runeRecords = readRecords('runes', runeSchema);

  const resolver = createReferenceResolver({
    passages,
    entries: entryRecords.map((record) => record.data),
    runes: runeRecords.map((record) => record.data),
  });
  Object.values(EMBLEMS).forEach((name) =>
    resolver.registerEmblem(name, 'src/constants/emblems.js'),
  );
  for (const { emblem, location } of [
    ...texts,
    ...works.flatMap((work) => work.collection ?? []),
  ]) {
    resolver.registerEmblem(emblem, location);
  }

  return {
    works,
    segmentsByPassageId: linkPassages(passages, entryRecords),
    dailyPassages: texts.flatMap(({ id, dailyStanzas = [], location }) =>
      dailyStanzas.map((stanzaNumber) =>
        resolver.resolvePassage(`${id}/${stanzaNumber}`, location),
      ),
    ),
    entries: entryRecords.map((record) => compileEntry(record, resolver)).sort(compareEntries),
    runes: runeRecords.map((record) => compileRune(record, resolver)),
    observances: readRecords('observances', observanceSchema).map((record) =>
      compileObservance(record, resolver),
    ),
    quizQuestions: readRecords('quiz', quizQuestionSchema).map(({ data, location }) => ({
      ...data,
      link: resolver.resolveLink(data.link, location),
    })),
    pages: await loadPages(path.join(contentDirectory, 'pages'), resolver),
    emblemPaths: resolver.emblemPaths,
  };
}
