import type { ReactElement } from 'react';

import { ICONS } from '../common/icons';
import { Toolbar, ToolButton } from '../common/Toolbar';

const GENERATOR_ICON =
  'M4 6.5h16a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1v-9a1 1 0 0 1 1-1zM7 10.5h.1M10.3 10.5h.1M13.6 10.5h.1M17 10.5h.1M8.5 14h7';

const SOURCES = [
  { id: 'library', label: 'Library', icon: ICONS.projects },
  { id: 'generator', label: 'Generator', icon: GENERATOR_ICON },
  { id: 'draw', label: 'Draw', icon: ICONS.rename },
  { id: 'online', label: 'Online search', icon: ICONS.search },
] as const;

export type MoleculeSource = (typeof SOURCES)[number]['id'];

interface SourceBarProps {
  readonly selectedSource: MoleculeSource;
  readonly onSelect: (source: MoleculeSource) => void;
}

export function SourceBar({ selectedSource, onSelect }: SourceBarProps): ReactElement {
  return (
    <Toolbar>
      {SOURCES.map(({ id, label, icon }) => (
        <ToolButton
          key={id}
          label={label}
          caption={label}
          icon={icon}
          isSelected={id === selectedSource}
          onPress={() => onSelect(id)}
        />
      ))}
    </Toolbar>
  );
}
