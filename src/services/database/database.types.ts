/** What importing a `.db` file evaluates to: an asset id on a phone, a URL or a path elsewhere. */
export type DatabaseAsset = number | string;

export type SqlParameter = string | number | null;

export interface ReadOnlyDatabase {
  /** `parameters` bind to the `?` placeholders in order. A BLOB column is a `Uint8Array`. */
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

export interface DatabaseService {
  /** Returns the same connection on every call for one `asset`; a failed open is retried. */
  openAsset(asset: DatabaseAsset): Promise<ReadOnlyDatabase>;
}
