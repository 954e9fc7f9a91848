import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { readMolecule } from '../../src/utils/formats/mol/read-mol';
import { formatMolecularFormula } from '../../src/utils/molecule/generator/formula-text';
import type { LibraryMolecule } from '../../src/utils/molecule/library';
import { buildThumbnail } from '../../src/utils/scene/thumbnail';
import { computeComposition } from '../../src/utils/structure/composition';
import type { Structure } from '../../src/utils/structure/types';
import { AppText } from '../common/AppText';
import { DeferredMount } from '../common/DeferredMount';
import { Touchable } from '../common/Touchable';
import { StructureThumbnail, TILE_COLOR } from '../thumbnail/StructureThumbnail';

interface LibraryTileProps {
  readonly molecule: LibraryMolecule;
  readonly width: number;
  readonly onSelect: (molecule: LibraryMolecule) => void;
}

function MoleculePicture({ structure, size }: { structure: Structure; size: number }): ReactElement {
  const thumbnail = useMemo(() => buildThumbnail(structure), [structure]);
  return <StructureThumbnail thumbnail={thumbnail} size={size} hasTile={false} />;
}

export const LibraryTile = memo(function LibraryTile({ molecule, width, onSelect }: LibraryTileProps): ReactElement {
  const styles = useStyles();
  const structure = useMemo(() => readMolecule(molecule.molfile), [molecule]);
  const charge = structure.sites.reduce((sum, site) => sum + site.charge, 0);
  const formula = formatMolecularFormula({ composition: computeComposition(structure.sites), charge });
  return (
    <Touchable
      label={`${molecule.name}, ${formula}`}
      onPress={() => onSelect(molecule)}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.frame, { width, height: width }]}>
        <DeferredMount>
          <MoleculePicture structure={structure} size={width - 2} />
        </DeferredMount>
      </View>
      <AppText variant="caption" color="text" numberOfLines={2} style={styles.name}>
        {molecule.name}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {formula}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: RADII.field + 1, borderWidth: 1, borderColor: colors.outline, backgroundColor: TILE_COLOR },
  tile: { alignItems: 'center', paddingBottom: 4 },
  name: { marginTop: 6, textAlign: 'center' },
}));
