import { INITIAL_SCHEMA } from './001-initialSchema';

/** MIGRATIONS[n] takes a database from version n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
