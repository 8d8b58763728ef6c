import {useNavigation} from '@react-navigation/native';
import {ReactElement, ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {LinearTransition, SlideOutRight} from 'react-native-reanimated';
import {AddButton} from '../../components/AddButton';
import {IconAvatar} from '../../components/Avatar';
import {CardSegment, RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {contentStyles} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {TabScreen} from '../../components/TabScreen';
import {TextButton} from '../../components/TextButton';
import {useBooksQuery} from '../../context/useBooksQuery';
import {InboxSummary, loadInboxSummary} from '../../services/inbox/inboxSummary';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {ModelProgress} from '../ai/ModelProgress';
import {BackupReminder} from '../backup/BackupReminder';
import {AcceptAllButton} from './AcceptAllButton';
import {EmptyInbox} from './EmptyInbox';
import {InboxRow} from './InboxRow';
import {SummaryCard} from './SummaryCard';
import {CATEGORY_SECTION, InboxEntry, createInboxEntries} from './inboxEntries';
import {useInbox} from './useInbox';
import {useMonthName} from './useMonthName';
import {useOpenItem} from './useOpenItem';

const ANIMATION_MS = 200;
const ROW_EXIT = SlideOutRight.duration(ANIMATION_MS);
const ROW_MOVE = LinearTransition.duration(ANIMATION_MS);

function SortedForYouRow({summary}: {summary: InboxSummary}): ReactNode {
  const navigation = useNavigation();
  const monthName = useMonthName(summary);
  return (
    <RowCard style={styles.sortedCard}>
      <ListRow
        title="Sorted for you"
        subtitle={`${formatCount(summary.automaticCount, 'transaction')} in ${monthName}`}
        leading={<IconAvatar icon="creation-outline" color={PALETTE.green} />}
        hasChevron
        onPress={() => navigation.navigate('AutomaticallySorted')}
      />
    </RowCard>
  );
}

export function InboxScreen(): ReactNode {
  const query = useInbox();
  const {data: summary} = useBooksQuery(['inboxSummary'], loadInboxSummary);
  const openItem = useOpenItem();
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const inbox = query.error ? undefined : query.data;
  const entries = inbox ? createInboxEntries(inbox, expandedTitles) : [];

  function renderEntry({item: entry}: {item: InboxEntry}): ReactElement {
    switch (entry.type) {
      case 'section':
        return (
          <View style={styles.section}>
            <SectionHeader
              title={entry.title}
              count={entry.count}
              trailing={
                entry.title === CATEGORY_SECTION && <AcceptAllButton items={inbox?.items ?? []} />
              }
            />
          </View>
        );
      case 'item':
        return (
          <Animated.View exiting={ROW_EXIT}>
            <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
              <InboxRow item={entry.item} onPress={() => openItem(entry.item)} />
            </CardSegment>
          </Animated.View>
        );
      case 'expander':
        return (
          <CardSegment isFirst={false} isLast>
            <TextButton
              title={`Show ${entry.hiddenCount} more`}
              onPress={() => setExpandedTitles([...expandedTitles, entry.title])}
            />
          </CardSegment>
        );
    }
  }

  return (
    <TabScreen title="Inbox">
      <Animated.FlatList
        data={entries}
        renderItem={renderEntry}
        itemLayoutAnimation={ROW_MOVE}
        skipEnteringExitingAnimations
        initialNumToRender={16}
        windowSize={7}
        contentContainerStyle={contentStyles.tabList}
        ListHeaderComponent={
          <View style={styles.header}>
            <SummaryCard summary={summary} />
            <BackupReminder />
            <ModelProgress />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryView query={query}>{() => <EmptyInbox summary={summary} />}</QueryView>
          </View>
        }
        ListFooterComponent={
          entries.length > 0 && summary?.automaticCount ? (
            <SortedForYouRow summary={summary} />
          ) : null
        }
      />
      <AddButton />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12},
  section: {paddingTop: 6},
  placeholder: {paddingTop: 12},
  sortedCard: {marginTop: 16},
});
