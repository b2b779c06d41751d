/** Opens an in-memory sqlite-wasm database, optionally from file bytes, behind expo-sqlite's interface. */
export function openSqliteConnection(sqlite3, bytes) {
  const { capi, oo1, wasm } = sqlite3;
  const database = new oo1.DB();
  if (bytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
    );
  }

  function selectRows(sql, params = []) {
    return database
      .selectObjects(sql, params.length > 0 ? params : undefined)
      .map((row) => ({ ...row }));
  }

  return {
    getAllAsync: async (sql, params) => selectRows(sql, params),
    getFirstAsync: async (sql, params) => selectRows(sql, params)[0] ?? null,
    async runAsync(sql, params) {
      selectRows(sql, params);
      return { changes: database.changes() };
    },
    async execAsync(sql) {
      database.exec(sql);
    },
    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
    serializeAsync: async () => capi.sqlite3_js_db_export(database),
  };
}
