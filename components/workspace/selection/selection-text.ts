/** The words of the selection card. */
import type { ToolName } from '../../../context/workspace-store';
import { computeComposition, convertToSubscripts, formatFormula } from '../../../src/utils/structure/composition';
import { findStoredBonds, listBondAtoms } from '../../../src/utils/structure/edits/change-bonds';
import { getSiteName, measureAtoms, type Measurement } from '../../../src/utils/structure/measurements';
import { listSelectedSiteIds, type Selection, type SelectionMode } from '../../../src/utils/structure/selection';
import { findIndexById, getSite } from '../../../src/utils/structure/structure';
import type { AtomReference, BondOrder, Site, Structure } from '../../../src/utils/structure/types';
import { formatCount, formatDecimal, formatNumber } from '../../../src/utils/text/number-text';
import { ICONS } from '../../common/icons';

export interface SelectionText {
  readonly title: string;
  readonly detail: string;
}

export const BOND_ORDER_OPTIONS: readonly { value: BondOrder; label: string; icon: string }[] = [
  { value: 1, label: 'Single', icon: ICONS.singleBond },
  { value: 2, label: 'Double', icon: ICONS.doubleBond },
  { value: 3, label: 'Triple', icon: ICONS.tripleBond },
];

const MEASUREMENT_NAMES = { distance: 'Distance', angle: 'Angle', dihedral: 'Dihedral' };
const MODE_TARGETS: Record<SelectionMode, string> = { atom: 'an atom', bond: 'a bond', plane: 'a plane' };

function formatMeasurement({ kind, value }: Measurement): string {
  return kind === 'distance' ? `${value.toFixed(3)} Å` : `${formatDecimal(value, 1)}°`;
}

function joinNames(structure: Structure, atoms: readonly AtomReference[]): string {
  return atoms.map(({ siteId }) => getSiteName(structure, siteId)).join('–');
}

function describeSite(structure: Structure, site: Site): SelectionText {
  const { id, species, position, charge, isFixed, fixedAxes, label } = site;
  const axisNames = structure.lattice ? ['a', 'b', 'c'] : ['x', 'y', 'z'];
  const isPure = species.length === 1 && species[0].occupancy === 1;
  const speciesText = species
    .map(({ element, occupancy }) => (isPure ? element : `${element} ${formatNumber(occupancy, 3)}`))
    .join(', ');
  const properties = [
    getSiteName(structure, id),
    (label !== null || !isPure) && speciesText,
    charge !== 0 && `${Math.abs(charge)}${charge > 0 ? '+' : '−'}`,
    isFixed && 'fixed',
    fixedAxes && `fixed along ${axisNames.filter((_, axis) => fixedAxes[axis]).join(', ')}`,
  ];
  const coordinates = position.map((value) => formatDecimal(value, 3)).join(', ');
  return {
    title: properties.filter(Boolean).join(' · '),
    detail: structure.lattice ? coordinates : `${coordinates} Å`,
  };
}

function describeAtoms(structure: Structure, selection: Selection): SelectionText {
  const measurement = measureAtoms(structure, selection.atoms);
  if (measurement) {
    return {
      title: `${MEASUREMENT_NAMES[measurement.kind]} ${formatMeasurement(measurement)}`,
      detail: joinNames(structure, selection.atoms),
    };
  }
  const sites = listSelectedSiteIds(selection).map((siteId) => getSite(structure, siteId));
  if (sites.length === 1) return describeSite(structure, sites[0]);
  return {
    title: formatCount(sites.length, 'atom'),
    detail: convertToSubscripts(formatFormula(computeComposition(sites))),
  };
}

function describeBonds(structure: Structure, { bonds }: Selection): SelectionText {
  const lengths = bonds.map((bond) => measureAtoms(structure, listBondAtoms(bond))?.value ?? 0);
  if (bonds.length > 1) {
    const meanLength = lengths.reduce((sum, length) => sum + length) / lengths.length;
    return { title: formatCount(bonds.length, 'bond'), detail: `Mean length ${meanLength.toFixed(3)} Å` };
  }
  const order = findStoredBonds(structure, bonds)[0]?.order ?? 1;
  return {
    title: `${BOND_ORDER_OPTIONS[order - 1].label} bond ${lengths[0].toFixed(3)} Å`,
    detail: joinNames(structure, listBondAtoms(bonds[0])),
  };
}

/** Returns null for the empty selection. */
export function describeSelection(structure: Structure, selection: Selection): SelectionText | null {
  if (selection.atoms.length > 0) return describeAtoms(structure, selection);
  if (selection.bonds.length > 0) return describeBonds(structure, selection);
  if (selection.planeIds.length === 0) return null;
  const planeIndex = findIndexById(structure.planes, selection.planeIds[0]);
  return {
    title: `Plane ${planeIndex + 1}`,
    detail: `Through ${joinNames(structure, structure.planes[planeIndex].atoms)}`,
  };
}

/** Says what the tool does while nothing is selected. */
export function getToolHint(tool: ToolName, mode: SelectionMode, element: string): string {
  switch (tool) {
    case 'select':
      if (mode === 'plane') return 'Tap a plane, or three atoms to define one.';
      return mode === 'bond'
        ? 'Tap a bond to see its length and order.'
        : 'Tap an atom to select it, or up to four to measure.';
    case 'box':
      return `Drag a box around ${mode === 'bond' ? 'bonds' : 'atoms'}. Two fingers move the view.`;
    case 'add':
      return `Tap an atom to attach ${element}, or empty space to place it.`;
    case 'bond':
      return 'Tap two atoms to bond them.';
    case 'drag':
      return 'Drag an atom to move it, or the selection with it.';
    case 'delete':
      return `Tap ${MODE_TARGETS[mode]} to delete it.`;
  }
}
