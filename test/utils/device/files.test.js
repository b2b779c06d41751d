import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '../../../src/utils/device/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/documents/SQLite' }));
jest.mock('expo-file-system', () => {
  // A directory has the contents null. As in the native modules, a write needs an existing parent.
  const contents = new Map();
  const listDescendants = (uri) => [...contents.keys()].filter((key) => key.startsWith(`${uri}/`));

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    get parentDirectory() {
      return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    get exists() {
      return contents.has(this.uri) || listDescendants(this.uri).length > 0;
    }
    get size() {
      return contents.get(this.uri).length;
    }
    requireExistence() {
      if (!this.exists) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    list() {
      this.requireExistence();
      const names = listDescendants(this.uri).map(
        (uri) => uri.slice(this.uri.length + 1).split('/')[0],
      );
      return [...new Set(names)].map((name) => new Entry(this, name));
    }
    create() {
      contents.set(this.uri, null);
    }
    write(text) {
      this.parentDirectory.requireExistence();
      contents.set(this.uri, text);
    }
    async text() {
      return contents.get(this.uri);
    }
    async copy(destination) {
      destination.write(await this.text());
    }
    delete() {
      [this.uri, ...listDescendants(this.uri)].forEach((uri) => contents.delete(uri));
    }
  }

  const cacheUri =
    jest.requireActual('react-native').Platform.OS === 'ios'
      ? 'file:///container/Library/Caches'
      : 'file:///data/user/0/app.runestead/cache';
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: new Entry(cacheUri) },
    contentsByUri: contents,
  };
});

const { contentsByUri } = jest.requireMock('expo-file-system');
const CACHE_URI = Paths.cache.uri;
const DATABASE_URI = 'file:///documents/SQLite/user.db';

function createFiles(uris) {
  uris.forEach((uri) => contentsByUri.set(uri, 'text'));
}

beforeEach(() => contentsByUri.clear());

test('shares a file URI with its type, and removes the previous export', async () => {
  await files.shareTextFile({ fileName: 'old.md', text: 'old' });

  await files.shareTextFile({ fileName: 'new.json', text: 'new' });

  const uri = `${CACHE_URI}/exports/new.json`;
  expect(shareAsync).toHaveBeenLastCalledWith(uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect([...contentsByUri].filter(([, text]) => text)).toEqual([[uri, 'new']]);
});

test('gives the size of a picked file before it reads it', async () => {
  const uri = `${CACHE_URI}/DocumentPicker/a.json`;
  createFiles([uri]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });

  const { byteCount, readText } = await files.pickTextFile();

  expect([byteCount, await readText()]).toEqual([4, 'text']);
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await files.pickTextFile()).toBeNull();
});

test('shares a copy of the user database and keeps the original', async () => {
  createFiles([DATABASE_URI]);

  await files.shareUserDatabaseFile();

  expect(contentsByUri.get(shareAsync.mock.lastCall[0])).toBe('text');
  expect(contentsByUri.has(DATABASE_URI)).toBe(true);
});

test('deletes the user database and its journal, and keeps the content', async () => {
  createFiles([DATABASE_URI, `${DATABASE_URI}-journal`, 'file:///documents/SQLite/content-1.db']);

  await files.deleteUserDatabaseFile();

  expect([...contentsByUri.keys()]).toEqual(['file:///documents/SQLite/content-1.db']);
});

test('deletes exports, picked copies and shared images, and keeps cached assets', async () => {
  const platformUris = Platform.select({
    ios: [
      'file:///container/tmp/ReactNative/a.png',
      'file:///container/tmp/app.runestead-Inbox/a.json',
    ],
    android: [
      `${CACHE_URI}/ReactNative-snapshot-image1.png`,
      'file:///storage/emulated/0/Android/data/app.runestead/cache/ReactNative-snapshot-image2.png',
    ],
  });
  const assetUri = `${CACHE_URI}/ExponentAsset-1.ttf`;
  createFiles([
    assetUri,
    `${CACHE_URI}/exports/a.json`,
    `${CACHE_URI}/DocumentPicker/a.json`,
    ...platformUris,
  ]);

  await files.deleteTemporaryFiles();

  expect([...contentsByUri.keys()]).toEqual([assetUri]);
});
