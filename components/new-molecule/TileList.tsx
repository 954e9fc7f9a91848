import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { createStyles, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from '../../context/theme';
import { AppText } from '../common/AppText';

export interface TileSection<Item> {
  readonly title: string;
  readonly detail: string;
  readonly items: readonly Item[];
  readonly minTileWidth: number;
  /** Shown under the tiles. */
  readonly note?: string;
}

interface TileListProps<Item> {
  readonly sections: readonly TileSection<Item>[];
  /** Returns an element with a key. */
  readonly renderTile: (item: Item, width: number) => ReactElement;
  readonly header: ReactElement;
  readonly isHeaderSticky?: boolean;
  /** The list returns to its top when this changes. */
  readonly scrollResetKey: string;
  readonly emptyContent: ReactElement | null;
}

interface TileRow<Item> {
  readonly section: TileSection<Item>;
  readonly items: readonly Item[];
  readonly tileWidth: number;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

const TILE_GAP = 8;

function splitIntoRows<Item>(section: TileSection<Item>, width: number): TileRow<Item>[] {
  const columnCount = Math.max(1, Math.floor((width + TILE_GAP) / (section.minTileWidth + TILE_GAP)));
  const tileWidth = (width + TILE_GAP) / columnCount - TILE_GAP;
  const rowCount = Math.ceil(section.items.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    section,
    items: section.items.slice(index * columnCount, (index + 1) * columnCount),
    tileWidth,
    isFirst: index === 0,
    isLast: index === rowCount - 1,
  }));
}

/** Titled grids in one list, which draws only the rows near the screen. It extends through the panel's margins. */
export function TileList<Item>({
  sections,
  renderTile,
  header,
  isHeaderSticky,
  scrollResetKey,
  emptyContent,
}: TileListProps<Item>): ReactElement {
  const styles = useStyles();
  const [listWidth, setListWidth] = useState(SIDE_PANEL_WIDTH);
  const listRef = useRef<FlatList<TileRow<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderRow({ item: { section, items, tileWidth, isFirst, isLast } }: { item: TileRow<Item> }): ReactElement {
    return (
      <View style={styles.row}>
        {isFirst && (
          <View role="heading" style={styles.heading}>
            <AppText variant="strong">{section.title}</AppText>
            <AppText variant="secondary">{section.detail}</AppText>
          </View>
        )}
        <View style={styles.tiles}>{items.map((item) => renderTile(item, tileWidth))}</View>
        {isLast && section.note !== undefined && <AppText variant="secondary">{section.note}</AppText>}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap((section) => splitIntoRows(section, listWidth - 2 * SCREEN_MARGIN))}
      renderItem={renderRow}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyContent}
      stickyHeaderIndices={isHeaderSticky ? [0] : undefined}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      // Android would detach the header's text field, and so close the keyboard, when the rows change.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || SIDE_PANEL_WIDTH)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN, marginBottom: -12 },
  content: { flexGrow: 1, paddingBottom: 12 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2, gap: 6, backgroundColor: colors.surface },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: TILE_GAP, gap: 8 },
  heading: { marginTop: 10, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
}));
