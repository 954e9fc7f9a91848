import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../context/theme';
import type { ProjectSummary } from '../../src/data/projects/types';
import type { Thumbnail } from '../../src/utils/scene/thumbnail';
import { DeferredMount } from '../common/DeferredMount';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { StructureThumbnail, TILE_COLOR } from '../thumbnail/StructureThumbnail';

const SMALL_SIZE = 72;
const LARGE_SIZE = 168;

/** A damaged thumbnail must not take the list down with it. */
function parseThumbnail(thumbnailJson: string | null): Thumbnail | null {
  try {
    const thumbnail: Thumbnail | null = JSON.parse(thumbnailJson ?? 'null');
    return thumbnail?.shapes.every(({ color }) => typeof color === 'string') ? thumbnail : null;
  } catch {
    return null;
  }
}

/** The stored thumbnail, or else the icon of the project's kind. A large picture fills the width of its card. */
export function ProjectPicture({ summary, isLarge }: { summary: ProjectSummary; isLarge: boolean }): ReactElement {
  const { kind, thumbnailJson } = summary;
  const thumbnail = useMemo(() => parseThumbnail(thumbnailJson), [thumbnailJson]);
  return (
    <View style={[styles.tile, isLarge ? styles.large : styles.small]}>
      {thumbnail ? (
        <DeferredMount>
          <StructureThumbnail thumbnail={thumbnail} size={isLarge ? LARGE_SIZE : SMALL_SIZE} hasTile={false} />
        </DeferredMount>
      ) : (
        <Icon path={ICONS[kind]} size={30} color="inactiveTrack" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.field, alignItems: 'center', justifyContent: 'center', backgroundColor: TILE_COLOR },
  small: { width: SMALL_SIZE, height: SMALL_SIZE },
  large: { height: LARGE_SIZE + 16 },
});
