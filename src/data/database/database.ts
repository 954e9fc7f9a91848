import { runTransaction, type SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { TaskQueue } from './task-queue';

type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** The app's one connection. Tasks are queued, because a query issued during a transaction would join it. */
export class Database {
  private readonly queue = new TaskQueue();
  private readonly connect: () => Promise<SqlConnection>;
  private connection: SqlConnection | null = null;
  private isMigrated = false;

  constructor(connect: () => Promise<SqlConnection>) {
    this.connect = connect;
  }

  read<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.queue.add(async () => task(await this.open()));
  }

  /** Runs `task` in one transaction. */
  write<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.read((sql) => runTransaction(sql, () => task(sql)));
  }

  /** After a failure, the next task tries again. */
  private async open(): Promise<SqlConnection> {
    this.connection ??= await this.connect();
    if (!this.isMigrated) {
      await this.connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
      await migrateDatabase(this.connection);
      this.isMigrated = true;
    }
    return this.connection;
  }
}
