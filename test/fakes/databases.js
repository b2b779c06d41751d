import contentManifest from '../../assets/content.json';
import { getContentDatabase, openConnection } from '../support/databases.js';

/** Real SQLite. userConnection outlives a render, as the file outlives a launch. */
export function createFakeDatabases(userConnection = openConnection()) {
  return {
    userConnection,
    contentHash: contentManifest.hash,
    openContentConnection: async () => getContentDatabase(),
    deleteOutdatedContent: async () => {},
    openUserConnection: async () => userConnection,
    openMemoryConnection: async () => openConnection(),
  };
}
