import {FlashList} from '@shopify/flash-list';
import {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {MoneyText} from '../../components/MoneyText';
import {contentStyles} from '../../components/Screen';

interface EntryListProps<Entry> {
  total: number;
  /** The count of entries and what they cover. */
  caption: string;
  entries: Entry[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  onEndReached?: () => void;
}

/** A figure, and below it the records that add up to it. */
export function EntryList<Entry>(props: EntryListProps<Entry>): ReactNode {
  const {total, caption, entries, getKey, renderEntry, onEndReached} = props;
  return (
    <FlashList
      data={entries}
      keyExtractor={getKey}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={contentStyles.list}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <MoneyText variant="figure" amount={total} />
          <AppText variant="caption">{caption}</AppText>
        </Card>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="text-box-search-outline"
          title="No entries"
          message="Nothing in your books adds to this figure."
        />
      }
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: {marginBottom: 12},
});
