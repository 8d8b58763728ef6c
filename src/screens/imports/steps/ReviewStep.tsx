import {FlashList} from '@shopify/flash-list';
import {ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {CardSegment} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Pill, PillScroller} from '../../../components/Pill';
import {Screen, contentStyles} from '../../../components/Screen';
import {useBottomSheet} from '../../../components/sheets/BottomSheet';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {
  ImportPreview,
  PreviewRow,
  getAcceptedLink,
  isRowIncluded,
  listIncludedRows,
  setLinkAccepted,
  setRowsIncluded,
} from '../../../services/imports/preview';
import type {RejectedRow} from '../../../services/imports/statement';
import {formatCount} from '../../../utils/text';
import {PreviewListRow, RejectedListRow} from '../PreviewListRow';
import {PreviewProps, PreviewSummary} from '../PreviewSummary';
import {RowDetails} from '../RowDetails';

type ListItem = PreviewRow | RejectedRow;

function isPreviewRow(item: ListItem): item is PreviewRow {
  return 'source' in item;
}

function getLineNumber(item: ListItem): number {
  return isPreviewRow(item) ? item.source.lineNumber : item.lineNumber;
}

function listFilters({rows, rejectedRows}: ImportPreview): {label: string; items: ListItem[]}[] {
  const allItems =
    rejectedRows.length === 0
      ? rows
      : [...rows, ...rejectedRows].sort(
          (left, right) => getLineNumber(left) - getLineNumber(right),
        );
  return [
    {label: 'All', items: allItems},
    {label: 'Duplicates', items: rows.filter(row => row.match !== null)},
    {label: 'Left out', items: rejectedRows},
    {label: 'Invoices', items: rows.filter(row => row.link?.kind === 'invoice')},
    {label: 'Transfers', items: rows.filter(row => row.link?.kind === 'transfer')},
    {label: 'Locked', items: rows.filter(row => row.isLocked && row.match === null)},
  ].filter(({items}) => items.length > 0);
}

export function ReviewStep({
  isBusy,
  onImport,
  ...props
}: PreviewProps & {isBusy: boolean; onImport: () => void}): ReactNode {
  const {preview, choices, onChange, onOpenStep} = props;
  const showSheet = useBottomSheet();
  const chooseOption = useChoiceSheet();
  const filters = useMemo(() => listFilters(preview), [preview]);
  const [filterIndex, setFilterIndex] = useState(0);
  const items = filters[filterIndex]?.items ?? [];
  const includedCount = useMemo(
    () => listIncludedRows(preview.rows, choices).length,
    [preview, choices],
  );
  const isAlreadyImported =
    preview.rows.length > 0 && includedCount === 0 && preview.rows.every(row => row.match !== null);

  async function showDetails(row: PreviewRow): Promise<void> {
    const isLinkAccepted = getAcceptedLink(preview, row, choices) !== null;
    const isAccepted = await showSheet<boolean>(row.names.displayPayee, choose => (
      <RowDetails row={row} isLinkAccepted={isLinkAccepted} onChangeLink={choose} />
    ));
    if (isAccepted !== undefined) {
      onChange(setLinkAccepted(choices, row, isAccepted));
    }
  }

  async function showMenu(): Promise<void> {
    const action = await chooseOption({
      title: 'This import',
      options: [
        {value: 'include', label: 'Include all rows shown'},
        {value: 'exclude', label: 'Leave out all rows shown'},
        {value: 'accounts', label: 'Change the account'},
      ],
    });
    if (action === 'accounts') {
      onOpenStep('accounts');
    } else if (action) {
      onChange(setRowsIncluded(choices, items.filter(isPreviewRow), action === 'include'));
    }
  }

  const header = (
    <View style={styles.header}>
      <PreviewSummary {...props} />
      {isAlreadyImported && (
        <Notice tone="success" text="Everything in this file is already in your books." />
      )}
      {filters.length > 1 && (
        <PillScroller>
          {filters.map((filter, index) => (
            <Pill
              key={filter.label}
              label={`${filter.label} ${filter.items.length.toLocaleString('en')}`}
              isSelected={index === filterIndex}
              onPress={() => setFilterIndex(index)}
            />
          ))}
        </PillScroller>
      )}
    </View>
  );

  return (
    <Screen
      title="Review import"
      actions={[{icon: 'dots-vertical', label: 'More actions', onPress: showMenu}]}
      footer={
        <AppButton
          title={isAlreadyImported ? 'Done' : `Import ${formatCount(includedCount, 'transaction')}`}
          isDisabled={includedCount === 0 && !isAlreadyImported}
          isBusy={isBusy}
          onPress={onImport}
        />
      }>
      <FlashList
        data={items}
        extraData={choices}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        getItemType={item => (isPreviewRow(item) ? 'row' : 'rejectedRow')}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {isPreviewRow(item) ? (
              <PreviewListRow
                row={item}
                isIncluded={isRowIncluded(item, choices)}
                acceptedLink={getAcceptedLink(preview, item, choices)}
                onToggle={isIncluded => onChange(setRowsIncluded(choices, [item], isIncluded))}
                onPress={() => showDetails(item)}
              />
            ) : (
              <RejectedListRow row={item} />
            )}
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, marginBottom: 12},
});
