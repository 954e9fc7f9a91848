type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export async function runTransaction<Result>(sql: SqlConnection, task: () => Promise<Result>): Promise<Result> {
  await sql.execAsync('BEGIN');
  try {
    const result = await task();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the failure of this statement would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
