import { migrateUserDatabase } from '../../src/utils/database/migrateUserDatabase.js';
import { getUrlParameter, hasScenario } from '../scenario.js';

// Each file in sampleData/ exports insertSampleData(connection). /?sample=journal,reading loads two.
const sampleModules = require.context('../sampleData', false, /\.js$/);

async function openSampleConnection(deviceDatabases, sampleNames) {
  const connection = await deviceDatabases.openMemoryConnection();
  await migrateUserDatabase(connection);
  for (const sampleName of sampleNames) {
    await sampleModules(`./${sampleName}.js`).insertSampleData(connection);
  }
  return connection;
}

/** expo-sqlite runs in a browser as it is. This adds sample data and start-up failures. */
export function createBrowserDatabases(deviceDatabases) {
  return {
    ...deviceDatabases,
    // A browser has no database directory to clean.
    deleteOutdatedContent: async () => {},

    async openUserConnection() {
      if (hasScenario('slowStartup')) {
        await new Promise((resolve) => setTimeout(resolve, 60_000));
      }
      if (hasScenario('startupFailure')) {
        throw new Error('database or disk is full');
      }
      if (hasScenario('corruptDatabase')) {
        throw new Error('database disk image is malformed');
      }
      const sampleNames = getUrlParameter('sample')?.split(',');
      return sampleNames
        ? openSampleConnection(deviceDatabases, sampleNames)
        : deviceDatabases.openUserConnection();
    },
  };
}
