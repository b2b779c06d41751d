import { ContentError } from '../ContentError.js';
import { countWords } from '../schemas/fields.js';

// A longer paragraph is too long to star, share as an image or speak.
const MAX_PROSE_WORD_COUNT = 180;

function checkNumbering(blocks, kind, expectedCount) {
  const numberedBlocks = blocks.filter((block) => block.kind === kind);
  numberedBlocks.forEach((block, index) => {
    if (block.number !== index + 1) {
      throw new ContentError(
        block.location,
        `expected ${kind} ${index + 1}, received ${kind} ${block.number}`,
      );
    }
  });
  // A piece without numbering counts as one chapter.
  const actualCount =
    kind === 'chapter' ? Math.max(numberedBlocks.length, 1) : numberedBlocks.length;
  if (actualCount !== expectedCount) {
    throw new ContentError(
      blocks.at(-1).location,
      `expected ${kind}Count ${expectedCount}, received ${actualCount}`,
    );
  }
}

/** Groups blocks under their headings, and attaches each speaker and note to its passage. */
function groupBlocks(blocks, defaultHeading) {
  const chapters = [];
  blocks.forEach((block, index) => {
    if (block.kind === 'chapter' || block.kind === 'section') {
      chapters.push({
        heading: block.text,
        isNumbered: block.kind === 'chapter',
        location: block.location,
        passages: [],
      });
      return;
    }
    if (chapters.length === 0) {
      chapters.push({
        heading: defaultHeading,
        isNumbered: false,
        location: block.location,
        passages: [],
      });
    }
    const { passages } = chapters.at(-1);
    if (block.kind === 'note') {
      if (passages.length === 0 || passages.at(-1).note) {
        throw new ContentError(block.location, 'note must follow a passage that has no note');
      }
      passages.at(-1).note = block.text;
    } else if (block.kind === 'speaker') {
      if (!['stanza', 'verse'].includes(blocks[index + 1]?.kind)) {
        throw new ContentError(block.location, 'speaker must be followed by a stanza or verse');
      }
    } else {
      const speaker = blocks[index - 1]?.kind === 'speaker' ? blocks[index - 1].text : null;
      passages.push({
        kind: block.kind,
        number: block.number,
        body: block.text,
        speaker,
        note: null,
        location: block.location,
      });
    }
  });
  return chapters;
}

function checkChapter(chapter) {
  if (chapter.passages.length === 0) {
    throw new ContentError(chapter.location, `chapter "${chapter.heading}" has no passages`);
  }
  for (const { kind, body, location } of chapter.passages) {
    if (kind === 'prose' && countWords(body) > MAX_PROSE_WORD_COUNT) {
      throw new ContentError(
        location,
        `wordCount ${countWords(body)} exceeds MAX_PROSE_WORD_COUNT ${MAX_PROSE_WORD_COUNT}`,
      );
    }
  }
}

function identifyPoemPassages(chapters, text) {
  let stanzaNumber = 0;
  let proseNumber = 0;
  for (const passage of chapters.flatMap((chapter) => chapter.passages)) {
    if (passage.kind === 'stanza') {
      stanzaNumber = passage.number;
      proseNumber = 0;
      passage.id = `${text.id}/${stanzaNumber}`;
      passage.label = `Stanza ${stanzaNumber}`;
      passage.citation = `${text.title} ${stanzaNumber}`;
    } else {
      proseNumber += 1;
      passage.id = `${text.id}/${stanzaNumber}/${proseNumber}`;
      passage.label = stanzaNumber === 0 ? 'Opening prose' : `Prose after ${stanzaNumber}`;
      passage.citation = `${text.title}, ${passage.label.toLowerCase()}`;
    }
  }
}

function identifyProsePassages(chapters, text) {
  chapters.forEach((chapter, chapterIndex) => {
    chapter.passages.forEach((passage, passageIndex) => {
      passage.id = `${text.id}/${chapterIndex + 1}/${passageIndex + 1}`;
      passage.label = `Passage ${passageIndex + 1}`;
      passage.citation = chapter.isNumbered ? `${text.title} ${chapterIndex + 1}` : text.title;
    });
  });
}

function shortenCitation({ citation }, { title, shortTitle = title }) {
  return citation
    .replace(title, shortTitle)
    .replace(/, (opening prose|prose after \d+)$/, ' prose');
}

function getChapterLabel(chapter, chapterNumber, text) {
  const stanzas = chapter.passages.filter((passage) => passage.kind === 'stanza');
  if (stanzas.length > 0) {
    return `Stanzas ${stanzas[0].number}–${stanzas.at(-1).number}`;
  }
  return chapter.isNumbered ? `Chapter ${chapterNumber}` : (text.group ?? text.title);
}

/** Turns a text's blocks into chapters of passages, with the ids that docs/content.md defines. */
export function buildChapters(blocks, text) {
  const isPoem = text.stanzaCount !== undefined;
  checkNumbering(blocks, isPoem ? 'stanza' : 'chapter', text.stanzaCount ?? text.chapterCount);

  const chapters = groupBlocks(
    blocks.filter((block) => block.kind !== 'title'),
    text.englishTitle,
  );
  chapters.forEach(checkChapter);
  if (isPoem) {
    identifyPoemPassages(chapters, text);
  } else {
    identifyProsePassages(chapters, text);
  }
  return chapters.map((chapter, index) => ({
    id: `${text.id}/chapter-${index + 1}`,
    heading: chapter.heading,
    label: getChapterLabel(chapter, index + 1, text),
    passages: chapter.passages.map((passage) => ({
      ...passage,
      shortCitation: shortenCitation(passage, text),
    })),
  }));
}
