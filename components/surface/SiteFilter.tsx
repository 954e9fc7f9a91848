import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { createStyles, TOUCH_TARGET } from '../../context/theme';
import type { AdsorptionSiteKind } from '../../src/utils/surface/adsorption-sites';
import { AppText } from '../common/AppText';
import { ChipRow } from '../common/Chip';
import { Touchable } from '../common/Touchable';
import { MarkerShapes } from './MarkerShapes';
import { SITE_MARKERS } from './site-markers';

interface SiteFilterProps {
  readonly kinds: readonly AdsorptionSiteKind[];
  readonly hiddenKinds: readonly AdsorptionSiteKind[];
  readonly onChange: (hiddenKinds: AdsorptionSiteKind[]) => void;
}

/** The legend of the markers. A tap on an entry hides or shows that kind. */
export function SiteFilter({ kinds, hiddenKinds, onChange }: SiteFilterProps): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow>
      {kinds.map((kind) => {
        const { label } = SITE_MARKERS[kind];
        const isShown = !hiddenKinds.includes(kind);
        const toggleKind = (): void =>
          onChange(isShown ? [...hiddenKinds, kind] : hiddenKinds.filter((other) => other !== kind));
        return (
          <Touchable
            key={kind}
            label={`Show ${label} sites`}
            role="switch"
            aria-checked={isShown}
            onPress={toggleKind}
            style={styles.entry}
          >
            <Svg width={18} height={18} viewBox="-9 -9 18 18" opacity={isShown ? 1 : 0.3}>
              <MarkerShapes kind={kind} points={[{ x: 0, y: 0 }]} radius={5.5} />
            </Svg>
            <AppText
              variant="label"
              color={isShown ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.1}
              style={!isShown && styles.hiddenLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const useStyles = createStyles(() => ({
  entry: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  hiddenLabel: { textDecorationLine: 'line-through' },
}));
