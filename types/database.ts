export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Parameters bind to `?` or `?NNN` placeholders. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): void;
  run(sql: string, parameters: SqlValue[]): void;
  getAll<Row>(sql: string, parameters: SqlValue[]): Row[];
}

export interface DatabaseFile {
  open(): SqlConnection;
  /** Offers the file as it is on disk to the share sheet, for a database that cannot be opened. */
  share(): Promise<void>;
}

export interface Database {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Row[];
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Row | null;
  /** Outside a transaction, the statement runs in one of its own. */
  run(sql: string, parameters?: SqlValue[]): void;
  /** Commits when the synchronous callback returns, and rolls back when it throws. A nested call joins the outer one. */
  runTransaction<Value>(callback: () => Value): Value;
  /** Calls listener after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Increases with each commit. */
  getRevision(): number;
}
