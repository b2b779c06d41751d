import path from 'node:path';

import { ContentError } from '../ContentError.js';
import { listDirectory, readSourceFile } from '../readSourceFile.js';
import { readYamlFile } from '../readYamlFile.js';
import { buildChapters } from './buildChapters.js';
import { parseTextBlocks } from './parseTextBlocks.js';
import { workSchema } from '../schemas/workSchema.js';

function describeExtent({ stanzaCount, chapterCount }, chapters) {
  if (stanzaCount) {
    return `${stanzaCount} stanzas`;
  }
  return chapterCount > 1 ? `${chapterCount} chapters` : `${chapters[0].passages.length} passages`;
}

function loadText(workDirectory, metadata, method) {
  const filePath = path.join(workDirectory, metadata.file);
  const slug = metadata.file.replace(/^\d+-|\.txt$/g, '');
  const text = { ...metadata, id: `${path.basename(workDirectory)}/${slug}` };
  const chapters = buildChapters(parseTextBlocks(readSourceFile(filePath), filePath), text);
  const about = [text.edition, `${method} ${text.verification}`, text.textNote].join('\n');
  return { ...text, about, extent: describeExtent(text, chapters), chapters };
}

function loadWork(workDirectory) {
  const { data, getLocation } = readYamlFile(path.join(workDirectory, 'work.yaml'), workSchema);
  const fileNames = listDirectory(workDirectory).filter((fileName) => fileName.endsWith('.txt'));

  const unlistedFileName = fileNames.find(
    (fileName) => !data.texts.some((text) => text.file === fileName),
  );
  if (unlistedFileName) {
    throw new ContentError(getLocation(['texts']), `texts does not list "${unlistedFileName}"`);
  }
  const texts = data.texts.map((metadata, index) => {
    const location = getLocation(['texts', index]);
    if (!fileNames.includes(metadata.file)) {
      throw new ContentError(location, `file "${metadata.file}" does not exist`);
    }
    return { ...loadText(workDirectory, metadata, data.method), location };
  });
  const collection = data.collection && {
    ...data.collection,
    extent: `${texts.length} ${data.collection.textNoun}`,
    location: getLocation(['collection']),
  };
  return { id: path.basename(workDirectory), collection, texts };
}

export function loadWorks(textsDirectory) {
  return listDirectory(textsDirectory).map((workId) => loadWork(path.join(textsDirectory, workId)));
}
