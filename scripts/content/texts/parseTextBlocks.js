import { ContentError } from '../ContentError.js';
import { findFontError } from '../fontCoverage.js';

const HEADING_PATTERNS = {
  title: /^# (?<text>.+)$/,
  chapter: /^## (?<number>\d+)\. (?<text>.+)$/,
  section: /^### (?<text>.+)$/,
};
const MARKER_PATTERNS = {
  stanza: /^\[(?<number>\d+)\]$/,
  verse: /^\[verse(?: (?<number>\d+))?\]$/,
  prose: /^\[prose\]$/,
  speaker: /^\[speaker\]$/,
  note: /^\[note\]$/,
};
const LINE_SEPARATORS = { stanza: '\n', verse: '\n', prose: ' ', speaker: ' ', note: ' ' };

function matchLine(patterns, line) {
  const kind = Object.keys(patterns).find((candidate) => patterns[candidate].test(line));
  const { number, text } = (kind && line.match(patterns[kind]).groups) ?? {};
  return kind && { kind, number: number ? Number(number) : null, text };
}

function findLineError(line) {
  return /^[[#]/.test(line) ? `unknown markup "${line}"` : findFontError(line);
}

/** Splits a text file into [{ kind, number, text, location }]. A paragraph without a marker is prose. */
export function parseTextBlocks(source, filePath) {
  const blocks = [];
  let openBlock = null;

  source.split('\n').forEach((rawLine, lineIndex) => {
    const line = rawLine.trim();
    const location = `${filePath}:${lineIndex + 1}`;
    const heading = matchLine(HEADING_PATTERNS, line);
    const marker = matchLine(MARKER_PATTERNS, line);
    const lineError = marker ? undefined : findLineError(heading?.text ?? line);

    if (lineError) {
      throw new ContentError(location, lineError);
    } else if (line === '') {
      openBlock = null;
    } else if (heading) {
      blocks.push({ ...heading, location });
      openBlock = null;
    } else if (marker) {
      openBlock = { ...marker, text: '', location };
      blocks.push(openBlock);
    } else if (openBlock) {
      openBlock.text += openBlock.text ? LINE_SEPARATORS[openBlock.kind] + line : line;
    } else {
      openBlock = { kind: 'prose', number: null, text: line, location };
      blocks.push(openBlock);
    }
  });

  const emptyBlock = blocks.find((block) => block.text === '');
  if (emptyBlock) {
    throw new ContentError(emptyBlock.location, `${emptyBlock.kind} block has no text`);
  }
  return blocks;
}
