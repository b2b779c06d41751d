import { createTables } from './001-createTables.js';

// MIGRATIONS[n] is the SQL that takes user.db from version n to n + 1. A released one never changes.
export const MIGRATIONS = [createTables];
