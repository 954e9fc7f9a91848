import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CRYSTAL_SYSTEMS, type CrystalSystem } from '../../src/utils/symmetry/crystal-system';
import { describeSetting, formatSystemName, searchSpaceGroups } from '../../src/utils/symmetry/space-group-text';
import { listSettings, SPACE_GROUP_COUNT, type SpaceGroupSetting } from '../../src/utils/symmetry/space-groups';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { FieldRow } from '../common/FieldRow';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { PickerField, SelectField } from '../common/SelectField';
import { formatSpaceGroupLabel, SpaceGroupSymbol } from './SpaceGroupSymbol';

interface SpaceGroupFieldsProps {
  readonly system: CrystalSystem;
  readonly setting: SpaceGroupSetting;
  /** For a cell that is in none of the group's tabulated settings. */
  readonly isSettingHidden?: boolean;
  readonly onSystemChange: (system: CrystalSystem) => void;
  /** The setting can belong to another system. */
  readonly onSettingChange: (setting: SpaceGroupSetting) => void;
}

const SYSTEM_OPTIONS = [...CRYSTAL_SYSTEMS]
  .reverse()
  .map((system) => ({ value: system, label: formatSystemName(system) }));

const ROW_HEIGHT = 50;
const VISIBLE_ROW_COUNT = 8;

function getRowLayout(_: unknown, index: number): { length: number; offset: number; index: number } {
  return { length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index };
}

/** Returns the first row to show, so that the row of `setting` is in the upper half of the list. */
function findFirstVisibleIndex(rows: readonly SpaceGroupSetting[], setting: SpaceGroupSetting): number {
  const selectedIndex = rows.findIndex(({ number }) => number === setting.number);
  return Math.max(selectedIndex - 2, 0);
}

function SpaceGroupPicker({
  system,
  setting,
  onSettingChange,
  onClose,
}: SpaceGroupFieldsProps & { onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchSpaceGroups(query, system), [query, system]);
  function selectSetting(match: SpaceGroupSetting): void {
    onClose();
    onSettingChange(match);
  }
  return (
    <Dialog title="Space group" onClose={onClose} isScrollable={false}>
      <SearchField
        label="Number or symbol"
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => query && matches[0] && selectSetting(matches[0])}
      />
      <FlatList
        key={query}
        data={matches}
        getItemLayout={query ? undefined : getRowLayout}
        initialScrollIndex={query ? undefined : findFirstVisibleIndex(matches, setting)}
        keyExtractor={({ hallNumber }) => String(hallNumber)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            No space group matches. Type a number from 1 to {SPACE_GROUP_COUNT}, or a symbol such as Pnma.
          </AppText>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              label={formatSpaceGroupLabel(item)}
              description={query && formatSystemName(item.crystalSystem)}
              isSelected={item.number === setting.number}
              onPress={() => selectSetting(item)}
            >
              <SpaceGroupSymbol setting={item} />
            </ListRow>
          </View>
        )}
      />
    </Dialog>
  );
}

/** The crystal system, the space group and, where the group has several, its setting. */
export function SpaceGroupFields(props: SpaceGroupFieldsProps): ReactElement {
  const { system, setting, isSettingHidden = false, onSystemChange, onSettingChange } = props;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const settingOptions = listSettings(setting.number).map((value) => ({ value, label: describeSetting(value) }));
  return (
    <>
      <FieldRow weights={[9, 10]}>
        <SelectField
          label="Crystal system"
          options={SYSTEM_OPTIONS}
          value={system}
          onChange={(value) => value !== system && onSystemChange(value)}
        />
        <PickerField
          label="Space group"
          valueText={formatSpaceGroupLabel(setting)}
          onPress={() => setIsDialogOpen(true)}
        >
          <FontScaleLimit value={1}>
            <SpaceGroupSymbol setting={setting} variant="fieldValue" />
          </FontScaleLimit>
        </PickerField>
      </FieldRow>
      {settingOptions.length > 1 && !isSettingHidden && (
        <SelectField label="Setting" options={settingOptions} value={setting} onChange={onSettingChange} />
      )}
      {isDialogOpen && <SpaceGroupPicker {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  list: { height: ROW_HEIGHT * VISIBLE_ROW_COUNT, flexGrow: 0, flexShrink: 1, marginHorizontal: -8 },
  empty: { padding: 12 },
});
