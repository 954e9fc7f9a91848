import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import type { Candidate } from '../../src/utils/molecule/generator/types';
import { clampValue } from '../../src/utils/numbers';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';
import { DepictionView } from './DepictionView';

interface CandidateTileProps {
  readonly candidate: Candidate;
  /** The name, or what stands in for it. */
  readonly title: string;
  readonly width: number;
  /** The only candidate of its section has a larger picture and spells out its action. */
  readonly isProminent: boolean;
  readonly onPress: () => void;
}

const PADDING = 10;

export function CandidateTile({ candidate, title, width, isProminent, onPress }: CandidateTileProps): ReactElement {
  const styles = useStyles();
  const { depiction, shape, name } = candidate;
  const prominentHeight = clampValue(depiction.bounds.height * 0.8, 84, 220);
  return (
    <Touchable
      label={`Build ${title}`}
      accessibilityHint={shape ?? undefined}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <DepictionView
        depiction={depiction}
        width={width - 2 * PADDING - 2}
        height={isProminent ? prominentHeight : 84}
        maxScale={isProminent ? 0.8 : 0.56}
      />
      {isProminent ? (
        <View style={styles.footer}>
          <View style={styles.texts}>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            {shape !== null && <AppText variant="secondary">{shape}</AppText>}
          </View>
          <View style={styles.action}>
            <AppText variant="strong" color="onPrimary">
              To 3D
            </AppText>
            <Icon path={ICONS.chevronRight} size={16} color="onPrimary" />
          </View>
        </View>
      ) : (
        <AppText
          variant="caption"
          color={name === null ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={styles.caption}
        >
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    padding: PADDING,
    gap: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  caption: { textAlign: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, paddingLeft: 4 },
  action: {
    minHeight: 40,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.primary,
  },
}));
