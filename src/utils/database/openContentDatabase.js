async function hasExpectedHash(connection, expectedHash) {
  // A partly copied file makes this query fail, which also requires a new copy.
  const row = await connection.getFirstAsync('SELECT hash FROM content_version').catch(() => null);
  return row?.hash === expectedHash;
}

/** Opens the installed copy of the bundled content, and replaces it if an earlier copy was interrupted. */
export async function openContentDatabase(databases) {
  for (const shouldOverwrite of [false, true]) {
    const connection = await databases.openContentConnection({ shouldOverwrite });
    if (await hasExpectedHash(connection, databases.contentHash)) {
      await connection.execAsync('PRAGMA query_only = ON');
      await databases
        .deleteOutdatedContent()
        .catch((error) => console.warn('deleteOutdatedContent failed', error));
      return connection;
    }
    await connection.closeAsync();
  }
  throw new Error(
    `content.db does not have the expected hash ${databases.contentHash} after reinstallation`,
  );
}
