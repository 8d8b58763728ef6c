import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RowCard} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';

interface ArchivableListProps<Item> {
  items: Item[];
  /** Returns a row with a key. */
  renderRow: (item: Item) => ReactNode;
}

/** A card of the active items, and below it a card of the archived ones. */
export function ArchivableList<Item extends {archived: boolean}>({
  items,
  renderRow,
}: ArchivableListProps<Item>): ReactNode {
  const activeItems = items.filter(item => !item.archived);
  const archivedItems = items.filter(item => item.archived);
  return (
    <>
      {activeItems.length > 0 && <RowCard>{activeItems.map(renderRow)}</RowCard>}
      {archivedItems.length > 0 && (
        <View>
          <SectionHeader title="Archived" />
          <RowCard>{archivedItems.map(renderRow)}</RowCard>
        </View>
      )}
    </>
  );
}
