import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getDatabaseDirectory, USER_DATABASE_NAME } from './databases.js';
import { EXPORT_FILE_TYPES } from '../../constants/backup.js';

const EXPORT_DIRECTORY_NAME = 'exports';
// The exports, expo-document-picker's copies, and react-native-view-shot's images on Android.
const CACHE_ENTRY_PATTERN = new RegExp(
  `^(${EXPORT_DIRECTORY_NAME}$|DocumentPicker$|ReactNative-snapshot-image)`,
);
// In iOS's tmp directory: react-native-view-shot's images, and the system picker's copies.
const TMP_ENTRY_PATTERN = /^ReactNative$|-Inbox$/;
const ANDROID_CACHE_PATTERN = /^file:\/\/\/data\/user\/(\d+)\/([^/]+)\/cache/;

function deleteEntries(directory, isMatch) {
  if (directory.exists) {
    directory
      .list()
      .filter((entry) => isMatch(entry.name))
      .forEach((entry) => entry.delete());
  }
}

/** The previous export is deleted only now, because Android's receiver may read it after shareAsync resolves. */
function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  deleteEntries(directory, () => true);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function shareFile(file) {
  return shareAsync(file.uri, EXPORT_FILE_TYPES[file.name.split('.').pop()]);
}

export const files = {
  /** The extension of fileName is a key of EXPORT_FILE_TYPES. */
  async shareTextFile({ fileName, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareFile(file);
  },

  /** Resolves to { byteCount, readText }, or to null if the user cancels. */
  async pickTextFile() {
    // Every type is allowed, because Android providers often report a .json file as binary data.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async shareUserDatabaseFile() {
    const file = prepareExportFile('runestead-damaged.db');
    await new File(getDatabaseDirectory(), USER_DATABASE_NAME).copy(file);
    await shareFile(file);
  },

  /** Also deletes SQLite's journal files. No connection to the database may be open. */
  async deleteUserDatabaseFile() {
    deleteEntries(getDatabaseDirectory(), (name) => name.startsWith(USER_DATABASE_NAME));
  },

  async deleteTemporaryFiles() {
    const isCacheEntry = (name) => CACHE_ENTRY_PATTERN.test(name);
    deleteEntries(Paths.cache, isCacheEntry);

    // expo-file-system names neither of the other directories, so each is derived from the cache's.
    if (Platform.OS === 'ios') {
      const appContainer = Paths.cache.parentDirectory.parentDirectory;
      deleteEntries(new Directory(appContainer, 'tmp'), (name) => TMP_ENTRY_PATTERN.test(name));
      return;
    }
    const [, userId, packageName] = Paths.cache.uri.match(ANDROID_CACHE_PATTERN) ?? [];
    if (packageName) {
      const externalCacheUri = `file:///storage/emulated/${userId}/Android/data/${packageName}/cache`;
      deleteEntries(new Directory(externalCacheUri), isCacheEntry);
    }
  },
};
