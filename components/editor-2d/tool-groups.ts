import { offsetPoint } from '../../src/utils/geometry/point';
import type { BondStereo } from '../../src/utils/molecule/drawing/drawing';
import type { Tool } from '../../src/utils/molecule/drawing/tools';
import type { BondOrder } from '../../src/utils/structure/types';
import { ICONS } from '../common/icons';

export interface ToolOption {
  readonly tool: Tool;
  readonly icon: string;
  /** What a screen reader announces. */
  readonly name: string;
  /** Under the icon in the toolbar. */
  readonly label: string;
  readonly getHint: (element: string) => string;
}

const HASH_BOND_ICON = 'M4.6 18.6l.8.8M7.3 14.8l1.9 1.9M10 11l3 3M12.8 7.2l4 4M15.5 3.5l5 5';

function createPolygonIcon(size: number): string {
  const firstAngle = -Math.PI / 2 + (size % 4 === 0 ? Math.PI / size : 0);
  const center = { x: 12, y: size === 3 ? 14 : 12 };
  const corners = Array.from({ length: size }, (_, index) =>
    offsetPoint(center, firstAngle + (2 * Math.PI * index) / size, 9.5),
  );
  return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}z`;
}

function createBondOption(label: string, icon: string, order: BondOrder, stereo: BondStereo = 'none'): ToolOption {
  return {
    tool: { kind: 'bond', style: { order, stereo } },
    icon,
    label,
    name: `${label} bond`,
    getHint: (element) =>
      stereo === 'none'
        ? `Tap a bond to change it, or an atom to add ${element}.`
        : 'Tap a bond to change it. Tap again to reverse it.',
  };
}

function createRingOption(size: number, isAromatic = false): ToolOption {
  return {
    tool: { kind: 'ring', template: { size, isAromatic } },
    icon: isAromatic ? ICONS.aromaticRing : createPolygonIcon(size),
    label: 'Ring',
    name: isAromatic ? 'Benzene ring' : `Ring of ${size}`,
    getHint: () => 'Tap a bond to fuse a ring, or an atom to attach one.',
  };
}

function createChargeOption(step: 1 | -1): ToolOption {
  return {
    tool: { kind: 'charge', step },
    icon: step > 0 ? ICONS.plus : ICONS.minus,
    label: 'Charge',
    name: step > 0 ? 'Positive charge' : 'Negative charge',
    getHint: () => `Tap an atom to ${step > 0 ? 'raise' : 'lower'} its charge.`,
  };
}

export const SINGLE_BOND_OPTION: ToolOption = {
  ...createBondOption('Single', ICONS.singleBond, 1),
  getHint: (element) =>
    element === 'C'
      ? 'Tap a carbon, or drag from any atom, to add a bond.'
      : `Tap an atom to make it ${element}, or drag from it to add ${element}.`,
};

/** Each group is one button of the toolbar. A group with several options shows them above it while it is selected. */
export const TOOL_GROUPS: readonly (readonly ToolOption[])[] = [
  [SINGLE_BOND_OPTION],
  [createBondOption('Double', ICONS.doubleBond, 2), createBondOption('Triple', ICONS.tripleBond, 3)],
  [createBondOption('Wedge', ICONS.wedgeBond, 1, 'wedge'), createBondOption('Hash', HASH_BOND_ICON, 1, 'hash')],
  [createRingOption(6, true), ...[3, 4, 5, 6, 7, 8].map((size) => createRingOption(size))],
  [createChargeOption(1), createChargeOption(-1)],
  [
    {
      tool: { kind: 'move' },
      icon: ICONS.drag,
      label: 'Move',
      name: 'Move',
      getHint: () => 'Drag an atom, or a bond to move the molecule.',
    },
  ],
  [
    {
      tool: { kind: 'erase' },
      icon: ICONS.erase,
      label: 'Erase',
      name: 'Erase',
      getHint: () => 'Tap or swipe over atoms and bonds.',
    },
  ],
];
