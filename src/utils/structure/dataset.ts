export type DatasetKind = 'trajectory' | 'cube' | 'molden';

/** Bulk data kept with a project. Only the worker encodes it; the database stores the chunks as they are. */
export interface Dataset<Metadata = unknown> {
  readonly kind: DatasetKind;
  /** A small JSON value that describes the chunks. */
  readonly metadata: Metadata;
  /** Opaque strings of at most about 1 MB each. */
  readonly chunks: readonly string[];
}
