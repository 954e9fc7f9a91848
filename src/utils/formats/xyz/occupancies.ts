/** Partial occupancies in extended XYZ: a column of numbers, or the table that ASE keeps from a CIF. */
import { z } from 'zod';

import { sumOccupancies } from '../../structure/composition';
import type { Species } from '../../structure/types';
import { parseElementSymbol } from '../text/element-symbol';
import { createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';

/** By the value in an atom's `spacegroup_kinds` column. */
export type SpeciesTable = ReadonlyMap<string, readonly Species[]>;

const TABLE_PATTERN = /(?:^|\s)occupancy="_JSON ((?:[^"\\]|\\.)*)"/;
const tableSchema = z.record(z.string(), z.record(z.string(), z.number()));

function listSpecies(occupancies: Record<string, number>): Species[] {
  const species = Object.entries(occupancies).flatMap(([symbol, occupancy]) => {
    const element = parseElementSymbol(symbol);
    return element && occupancy > 0 ? [{ element, occupancy }] : [];
  });
  const divisor = Math.max(sumOccupancies(species), 1);
  return species
    .map(({ element, occupancy }) => ({ element, occupancy: occupancy / divisor }))
    .sort((first, second) => second.occupancy - first.occupancy);
}

/** Returns null if the reader's current line has no table. */
export function parseSpeciesTable(reader: LineReader): SpeciesTable | null {
  const json = TABLE_PATTERN.exec(reader.getLine())?.[1];
  if (json === undefined) return null;
  try {
    const table = tableSchema.parse(JSON.parse(json.replaceAll('\\"', '"')));
    return new Map(Object.entries(table).map(([kind, occupancies]) => [kind, listSpecies(occupancies)]));
  } catch {
    throw createValueError(reader, 'a table of occupancies', json);
  }
}

/** Returns the species of an atom whose occupancy or kind column holds `token`, or null for a full site. */
export function findSpecies(element: string, token: string, table: SpeciesTable | null): readonly Species[] | null {
  if (!table) {
    // Programs that have no occupancies write 0.
    const occupancy = Number(token);
    return occupancy > 0 && occupancy < 1 ? [{ element, occupancy }] : null;
  }
  // ASE leaves the table as it is when an atom is replaced by another element.
  const species = table.get(token);
  return species?.some((entry) => entry.element === element) ? species : null;
}
