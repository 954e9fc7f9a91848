import type { SqlConnection } from '../src/data/database/connection';

/** Wraps `connection` so that a data-changing statement fails as on a full disk whenever `shouldFail` returns true. */
export function injectWriteFailures(connection: SqlConnection, shouldFail: () => boolean): SqlConnection {
  // Screenshot scenes and the browser's console damage the database through this name.
  Object.assign(globalThis, { databaseConnection: connection });
  return {
    execAsync: (source) => connection.execAsync(source),
    getAllAsync: (source, params) => connection.getAllAsync(source, params),
    runAsync: (source, params) =>
      shouldFail() ? Promise.reject(new Error('database or disk is full')) : connection.runAsync(source, params),
  };
}
