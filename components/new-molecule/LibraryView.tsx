import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { loadMoleculeLibrary } from '../../src/data/molecule-library';
import { filterLibrary } from '../../src/utils/molecule/generator/filter-library';
import { LIBRARY_CATEGORIES, type LibraryCategory, type LibraryMolecule } from '../../src/utils/molecule/library';
import { formatCount } from '../../src/utils/text/number-text';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { SearchField } from '../common/SearchField';
import { LibraryTile } from './LibraryTile';
import { TileList, type TileSection } from './TileList';

interface LibraryViewProps {
  readonly onSelect: (molecule: LibraryMolecule) => void;
  /** Both receive the text that matched nothing. */
  readonly onGenerate: (query: string) => void;
  readonly onSearchOnline: (query: string) => void;
}

const MIN_TILE_WIDTH = 96;
const MAX_QUERY_LENGTH = 200;
/** In a lower window the filter scrolls away, to leave room for the pictures. */
const STICKY_FILTER_WINDOW_HEIGHT = 600;

function createSection(title: string, items: readonly LibraryMolecule[]): TileSection<LibraryMolecule> {
  return { title, detail: formatCount(items.length, 'molecule'), items, minTileWidth: MIN_TILE_WIDTH };
}

/** A query searches every category. */
function listSections(query: string, category: LibraryCategory | null): TileSection<LibraryMolecule>[] {
  const molecules = loadMoleculeLibrary();
  if (query.trim() !== '') return [createSection('Matches', filterLibrary(molecules, query))];
  return (category ? [category] : LIBRARY_CATEGORIES).map((title) =>
    createSection(
      title,
      molecules.filter((molecule) => molecule.category === title),
    ),
  );
}

export function LibraryView({ onSelect, onGenerate, onSearchOnline }: LibraryViewProps): ReactElement {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<LibraryCategory | null>(null);
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => listSections(deferredQuery, category), [deferredQuery, category]);
  const { height } = useWindowDimensions();

  const header = (
    <>
      <SearchField label="Filter by name or formula" value={query} onChange={setQuery} maxLength={MAX_QUERY_LENGTH} />
      {query.trim() === '' && (
        <ChipRow>
          {[null, ...LIBRARY_CATEGORIES].map((choice) => (
            <Chip
              key={choice}
              label={choice ?? 'All'}
              isSelected={choice === category}
              onPress={() => setCategory(choice)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return (
    <TileList
      sections={sections}
      renderTile={(molecule, width) => (
        <LibraryTile key={molecule.name} molecule={molecule} width={width} onSelect={onSelect} />
      )}
      header={header}
      isHeaderSticky={height >= STICKY_FILTER_WINDOW_HEIGHT}
      scrollResetKey={`${category} ${deferredQuery}`}
      emptyContent={
        <EmptyState
          icon={ICONS.search}
          title="Not in the library"
          message="The generator builds any formula or SMILES string. For other names, search online."
          action={{ label: 'Use the generator', onPress: () => onGenerate(query) }}
        >
          <Button label="Search online" variant="plain" onPress={() => onSearchOnline(query)} />
        </EmptyState>
      }
    />
  );
}
