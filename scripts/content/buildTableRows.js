import { buildSearchIndex } from './search/buildSearchIndex.js';
import { listSearchDocuments } from './search/listSearchDocuments.js';
import { listSpellings } from './search/listSpellings.js';
import { normalizeSearchText } from '../../src/utils/search/normalizeSearchText.js';
import { removeReferenceWords } from '../../src/utils/search/parseReference.js';
import { tokenizeSearchText } from '../../src/utils/search/tokenizeSearchText.js';

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

function buildWorkRow(work, id, collectionId) {
  return {
    id,
    collection_id: collectionId,
    group_name: work.group,
    english_title: work.englishTitle,
    ...pickFields(work, ['title', 'emblem', 'extent', 'introduction', 'about']),
  };
}

function buildWorkRows({ id, collection, texts }) {
  const textRows = texts.map((text) => buildWorkRow(text, text.id, collection && id));
  return collection ? [buildWorkRow(collection, id), ...textRows] : textRows;
}

function buildWorkNameRows({ id, title, englishTitle, altNames = [] }) {
  return listSpellings([title, englishTitle, ...altNames]).map((name, rank) => ({
    rank,
    name: removeReferenceWords(tokenizeSearchText(name)).join(' '),
    work_id: id,
  }));
}

// Previous and next run across the texts of a collection.
function buildChapterRows({ texts }) {
  const chapters = texts.flatMap((text) =>
    text.chapters.map((chapter) => ({ ...chapter, workId: text.id })),
  );
  return chapters.map((chapter, index) => ({
    ...pickFields(chapter, ['id', 'label', 'heading']),
    work_id: chapter.workId,
    previous_chapter_id: chapters[index - 1]?.id,
    next_chapter_id: chapters[index + 1]?.id,
  }));
}

function buildPassageRows(text, segmentsByPassageId) {
  const passages = text.chapters.flatMap(({ id, passages }) =>
    passages.map((passage) => ({ ...passage, chapterId: id })),
  );
  return passages.map((passage, index) => {
    const segments = segmentsByPassageId.get(passage.id);
    return {
      ...pickFields(passage, [
        'id',
        'kind',
        'number',
        'label',
        'citation',
        'speaker',
        'body',
        'note',
      ]),
      chapter_id: passage.chapterId,
      segments: segments.some((segment) => segment.entryId) ? JSON.stringify(segments) : null,
      progress: (index + 1) / passages.length,
    };
  });
}

function buildEntryRow({ body, ...entry }) {
  return {
    ...pickFields(entry, ['id', 'type', 'category', 'tradition', 'title', 'emblem', 'summary']),
    english_name: entry.englishName,
    is_major: Number(entry.isMajor ?? false),
    search_text: normalizeSearchText(
      [entry.title, entry.englishName, ...entry.altNames, entry.summary].join(' '),
    ),
    body,
    details: JSON.stringify(entry),
  };
}

const RUNE_SUMMARY_FIELDS = [
  'id',
  'script',
  'glyph',
  'shortTwigGlyph',
  'name',
  'transliteration',
  'aett',
  'group',
  'keywords',
];
const OBSERVANCE_SUMMARY_FIELDS = [
  'id',
  'tradition',
  'provenance',
  'title',
  'emblem',
  'rule',
  'southernRule',
  'durationDays',
  'feastGroup',
  'summary',
];
const SEARCH_RESULT_FIELDS = [
  'group',
  'targetType',
  'targetId',
  'title',
  'subtitle',
  'emblem',
  'glyph',
  'body',
];

function buildSearchRows(content) {
  const documents = listSearchDocuments(content);
  const lastIdsByGroup = new Map(documents.map((document, id) => [document.group, id]));
  return {
    search_document: documents.map((document, id) => ({
      id,
      details: JSON.stringify(pickFields(document, SEARCH_RESULT_FIELDS)),
    })),
    search_group: [...lastIdsByGroup].map(([name, lastId]) => ({ name, last_document_id: lastId })),
    search_prefix: [...buildSearchIndex(documents)].map(([prefix, postings]) => ({
      prefix,
      postings: JSON.stringify(postings),
    })),
  };
}

/** Returns { tableName: rows } for the tables of schema.sql. */
export function buildTableRows(content) {
  const texts = content.works.flatMap((work) => work.texts);
  return {
    work: content.works.flatMap(buildWorkRows),
    work_name: texts.flatMap(buildWorkNameRows),
    chapter: content.works.flatMap(buildChapterRows),
    passage: texts.flatMap((text) => buildPassageRows(text, content.segmentsByPassageId)),
    daily_passage: content.dailyPassages.map((passage) => ({ passage_id: passage.id })),
    entry: content.entries.map(buildEntryRow),
    rune: content.runes.map((rune) => ({
      ...pickFields(rune, ['id', 'script']),
      summary: JSON.stringify(pickFields(rune, RUNE_SUMMARY_FIELDS)),
      details: JSON.stringify(rune),
    })),
    observance: content.observances.map((observance) => ({
      ...pickFields(observance, ['id', 'tradition']),
      summary: JSON.stringify(pickFields(observance, OBSERVANCE_SUMMARY_FIELDS)),
      details: JSON.stringify(observance),
    })),
    quiz_question: content.quizQuestions.map((question) => ({
      ...pickFields(question, ['id', 'topic']),
      details: JSON.stringify(question),
    })),
    page: content.pages.map(({ id, data }) => ({ id, details: JSON.stringify(data) })),
    emblem: [...content.emblemPaths].map(([name, path]) => ({ name, path })),
    ...buildSearchRows(content),
  };
}
