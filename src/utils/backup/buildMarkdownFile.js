import { BACKUP_SECTIONS } from './backupSections.js';
import { getLocalDate } from '../calendar/localDate.js';
import { readRecordBatches } from '../database/backupRepository.js';
import { formatNoteDate, getNoteDay, getNoteTitle } from '../journal/describeNote.js';

function formatNote(note) {
  const { moonPhase, rune } = getNoteDay(note);
  return [
    `## ${getNoteTitle(note).replace(/[\\`*_[\]<#]/g, '\\$&')}`,
    `*${formatNoteDate(note)} · ${moonPhase.name} · ${rune.name}*`,
    note.origin && `Written about: ${note.origin.label}`,
    note.tags.length > 0 && `Tags: ${note.tags.join(', ')}`,
    // Two spaces keep a line break, which Markdown would otherwise join into the paragraph.
    note.body.trim().replace(/([^\n])\n(?=[^\n])/g, '$1  \n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Resolves to { fileName, text }: the whole journal, oldest note first. */
export async function buildMarkdownFile({ userDatabase, currentTime }) {
  const entries = [];
  await userDatabase.runExclusively((connection) =>
    readRecordBatches(connection, BACKUP_SECTIONS.notes, (notes) =>
      entries.push(
        ...notes.map((note) => ({ time: Date.parse(note.createdAt), text: formatNote(note) })),
      ),
    ),
  );
  entries.sort((first, second) => first.time - second.time);
  return {
    fileName: `runestead-journal-${getLocalDate(currentTime)}.md`,
    text: `${['# Journal', ...entries.map((entry) => entry.text)].join('\n\n')}\n`,
  };
}
