import type { StructurePatch } from '../../utils/structure/patch';
import type { Bond, Lattice, Plane, Site, Structure } from '../../utils/structure/types';
import { assertValidStructure } from '../../utils/structure/validation';
import { patchCollection, readCollection, type CollectionTable } from './collection-table';
import type { SqlConnection } from './connection';

const SITES: CollectionTable<Site> = {
  name: 'sites',
  columns: {
    id: ['id', 'scalar'],
    species: ['species', 'json'],
    position: ['position', 'json'],
    charge: ['charge', 'scalar'],
    label: ['label', 'scalar'],
    isFixed: ['is_fixed', 'boolean'],
    fixedAxes: ['fixed_axes', 'optional'],
  },
};

const BONDS: CollectionTable<Bond> = {
  name: 'bonds',
  columns: {
    id: ['id', 'scalar'],
    siteA: ['site_a', 'scalar'],
    siteB: ['site_b', 'scalar'],
    imageOffset: ['image_offset', 'json'],
    order: ['bond_order', 'scalar'],
    isRemoved: ['is_removed', 'boolean'],
  },
};

const PLANES: CollectionTable<Plane> = { name: 'planes', columns: { id: ['id', 'scalar'], atoms: ['atoms', 'json'] } };

async function readLattice(sql: SqlConnection, projectId: string): Promise<Lattice | null> {
  const [row] = await sql.getAllAsync<{ lattice: string }>(
    `SELECT json_object('system', system, 'hallNumber', hall_number, 'vectors', json(vectors),
       'periodicity', json(periodicity), 'supercellMatrix', json(supercell_matrix)) AS lattice
     FROM lattices WHERE project_id = ?`,
    [projectId],
  );
  return row ? JSON.parse(row.lattice) : null;
}

async function writeLattice(sql: SqlConnection, projectId: string, lattice: Lattice): Promise<void> {
  const jsonValues = [lattice.vectors, lattice.periodicity, lattice.supercellMatrix].map((value) =>
    JSON.stringify(value),
  );
  await sql.runAsync(
    `INSERT OR REPLACE INTO lattices (project_id, system, hall_number, vectors, periodicity, supercell_matrix)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [projectId, lattice.system, lattice.hallNumber, ...jsonValues],
  );
}

export async function readStructure(sql: SqlConnection, projectId: string): Promise<Structure> {
  return {
    lattice: await readLattice(sql, projectId),
    sites: await readCollection(sql, SITES, projectId),
    bonds: await readCollection(sql, BONDS, projectId),
    planes: await readCollection(sql, PLANES, projectId),
  };
}

/** Touches only the rows that `patch` names. */
export async function patchStructure(sql: SqlConnection, projectId: string, patch: StructurePatch): Promise<void> {
  if (patch.lattice) await writeLattice(sql, projectId, patch.lattice);
  await patchCollection(sql, SITES, projectId, patch.sites);
  await patchCollection(sql, BONDS, projectId, patch.bonds);
  await patchCollection(sql, PLANES, projectId, patch.planes);
}

export async function replaceStructure(sql: SqlConnection, projectId: string, structure: Structure): Promise<void> {
  for (const { name } of [SITES, BONDS, PLANES])
    await sql.runAsync(`DELETE FROM ${name} WHERE project_id = ?`, [projectId]);
  await patchStructure(sql, projectId, {
    lattice: structure.lattice ?? undefined,
    sites: { upserts: structure.sites },
    bonds: { upserts: structure.bonds },
    planes: { upserts: structure.planes },
  });
}

/** Returns null for a damaged basis too: only "Keep edits" off needs it, and the project still opens. */
export async function readBasis(sql: SqlConnection, projectId: string): Promise<Structure | null> {
  const [row] = await sql.getAllAsync<{ structure: string }>('SELECT structure FROM bases WHERE project_id = ?', [
    projectId,
  ]);
  if (!row) return null;
  try {
    const basis: Structure = JSON.parse(row.structure);
    assertValidStructure(basis, true);
    return basis;
  } catch {
    return null;
  }
}

export async function writeBasis(sql: SqlConnection, projectId: string, basis: Structure): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO bases (project_id, structure) VALUES (?, ?)', [
    projectId,
    JSON.stringify(basis),
  ]);
}
