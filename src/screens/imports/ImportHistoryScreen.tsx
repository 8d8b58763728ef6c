import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen, contentStyles} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {ImportHistoryEntry, listImports} from '../../services/imports/importHistory';
import {sizes} from '../../theme/tokens';
import {getLocalDate} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {useUndoImport} from './useUndoImport';

const TITLE = 'Import history';

function ImportCard({entry, onUndo}: {entry: ImportHistoryEntry; onUndo: () => void}): ReactNode {
  const {accounts} = useReferenceData();
  const {formatDate, formatDateRange} = useFormatter();
  const {fileName, statements, rowCount, committedAt, undoneAt} = entry;
  const formatDay = (timestamp: string): string => formatDate(getLocalDate(new Date(timestamp)));
  return (
    <RowCard style={styles.card}>
      <ListRow
        leading={
          <IconAvatar
            icon="file-delimited-outline"
            color={undoneAt ? PALETTE.grey : PALETTE.blue}
          />
        }
        title={fileName}
        titleColor={undoneAt ? 'secondary' : undefined}
        subtitle={statements
          .map(
            statement =>
              `${formatDateRange(statement)} · ${accounts.get(statement.accountId)?.name}`,
          )
          .join('\n')}
      />
      <View style={styles.footer}>
        <AppText variant="caption" style={styles.summary}>
          {formatCount(rowCount, 'transaction')} added {formatDay(committedAt)}
        </AppText>
        {undoneAt ? (
          <Chip tone="neutral" label="Undone" />
        ) : (
          <TextButton title="Undo import" label={`Undo import of ${fileName}`} onPress={onUndo} />
        )}
      </View>
    </RowCard>
  );
}

export function ImportHistoryScreen({navigation}: ScreenProps<'ImportHistory'>): ReactNode {
  const query = useBooksQuery(['imports'], listImports);
  const undoAction = useUndoImport();
  return (
    <QueryScreen title={TITLE} query={query}>
      {entries => (
        <Screen
          title={TITLE}
          footer={
            <AppButton
              title="Import statement"
              onPress={() => navigation.navigate('ImportStatement', {}, {pop: true})}
            />
          }>
          <FlashList
            data={entries}
            contentContainerStyle={contentStyles.list}
            keyExtractor={entry => String(entry.id)}
            ListEmptyComponent={
              <EmptyState
                illustration="history"
                title="No imports yet"
                message="Each statement you import is listed here, where you can undo it."
              />
            }
            renderItem={({item}) => (
              <ImportCard entry={item} onUndo={() => undoAction.run(item.id)} />
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 12},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.cardPadding,
    paddingRight: 12,
  },
  summary: {flex: 1, paddingVertical: 8},
});
