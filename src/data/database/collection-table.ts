/**
 * Bulk reads and writes of a project's sites, bonds or planes. A batch of rows crosses to SQLite as one JSON text,
 * since Hermes converts JSON natively but binds and reads single values in interpreted code.
 */
import type { CollectionPatch } from '../../utils/structure/patch';
import type { Identified } from '../../utils/structure/structure';
import type { SqlConnection } from './connection';

/** An optional column holds JSON, or NULL where the item lacks the property. */
type ColumnType = 'scalar' | 'boolean' | 'json' | 'optional';

export interface CollectionTable<Item> {
  readonly name: string;
  readonly columns: Readonly<Record<keyof Item & string, readonly [name: string, type: ColumnType]>>;
}

/** Small enough that converting one batch does not delay a frame noticeably. */
const BATCH_ROW_COUNT = 2000;

const JSON_EXPRESSIONS: Record<ColumnType, (column: string) => string> = {
  scalar: (column) => column,
  boolean: (column) => `json(iif(${column}, 'true', 'false'))`,
  json: (column) => `json(${column})`,
  optional: (column) => `json(${column})`,
};

function listColumns<Item>(table: CollectionTable<Item>): { key: string; name: string; type: ColumnType }[] {
  return Object.entries<readonly [string, ColumnType]>(table.columns).map(([key, [name, type]]) => ({
    key,
    name,
    type,
  }));
}

/** json_patch leaves out the properties that are null. */
function buildItemExpression<Item>(table: CollectionTable<Item>): string {
  const [required, optional] = [false, true].map((isOptional) =>
    listColumns(table)
      .filter(({ type }) => (type === 'optional') === isOptional)
      .map(({ key, name, type }) => `'${key}', ${JSON_EXPRESSIONS[type](name)}`)
      .join(),
  );
  return optional ? `json_patch(json_object(${required}), json_object(${optional}))` : `json_object(${required})`;
}

export async function readCollection<Item extends Identified>(
  sql: SqlConnection,
  table: CollectionTable<Item>,
  projectId: string,
): Promise<Item[]> {
  const query = `
    SELECT json_group_array(${buildItemExpression(table)}) AS batch
    FROM (SELECT * FROM ${table.name} WHERE project_id = ? AND id > ? ORDER BY id LIMIT ${BATCH_ROW_COUNT})`;
  const items: Item[] = [];
  let batch: Item[];
  do {
    const [row] = await sql.getAllAsync<{ batch: string }>(query, [projectId, items[items.length - 1]?.id ?? -1]);
    batch = JSON.parse(row.batch);
    items.push(...batch);
  } while (batch.length === BATCH_ROW_COUNT);
  return items;
}

export async function patchCollection<Item>(
  sql: SqlConnection,
  table: CollectionTable<Item>,
  projectId: string,
  { upserts = [], removedIds = [] }: CollectionPatch<Item> = {},
): Promise<void> {
  if (removedIds.length > 0) {
    const deletion = `DELETE FROM ${table.name} WHERE project_id = ? AND id IN (SELECT value FROM json_each(?))`;
    await sql.runAsync(deletion, [projectId, JSON.stringify(removedIds)]);
  }
  const columns = listColumns(table);
  const values = columns.map(
    ({ key, type }) => `value ${type === 'json' || type === 'optional' ? '->' : '->>'} '$.${key}'`,
  );
  const insertion = `
    INSERT OR REPLACE INTO ${table.name} (project_id, ${columns.map(({ name }) => name).join()})
    SELECT ?, ${values.join()} FROM json_each(?)`;
  for (let start = 0; start < upserts.length; start += BATCH_ROW_COUNT) {
    await sql.runAsync(insertion, [projectId, JSON.stringify(upserts.slice(start, start + BATCH_ROW_COUNT))]);
  }
}
