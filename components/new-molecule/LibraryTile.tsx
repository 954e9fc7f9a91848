import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { readMolecule } from '../../src/utils/formats/mol/read-mol';
import { formatMolecularFormula } from '../../src/utils/molecule/generator/formula-text';
import type { LibraryMolecule } from '../../src/utils/molecule/library';
import { buildThumbnail } from '../../src/utils/scene/thumbnail';
import { computeComposition } from '../../src/utils/structure/composition';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { StructureThumbnail } from '../thumbnail/StructureThumbnail';

interface LibraryTileProps {
  readonly molecule: LibraryMolecule;
  readonly width: number;
  readonly onSelect: (molecule: LibraryMolecule) => void;
}

export const LibraryTile = memo(function LibraryTile({ molecule, width, onSelect }: LibraryTileProps): ReactElement {
  const styles = useStyles();
  const { thumbnail, formula } = useMemo(() => {
    const structure = readMolecule(molecule.molfile);
    const charge = structure.sites.reduce((sum, site) => sum + site.charge, 0);
    return {
      thumbnail: buildThumbnail(structure),
      formula: formatMolecularFormula({ composition: computeComposition(structure.sites), charge }),
    };
  }, [molecule]);
  return (
    <Touchable
      label={`${molecule.name}, ${formula}`}
      onPress={() => onSelect(molecule)}
      style={[styles.tile, { width }]}
    >
      <View style={styles.frame}>
        <StructureThumbnail thumbnail={thumbnail} size={width - 2} />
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
  frame: { borderRadius: RADII.field + 1, borderWidth: 1, borderColor: colors.outline },
  tile: { alignItems: 'center', paddingBottom: 4 },
  name: { marginTop: 6, textAlign: 'center' },
}));
