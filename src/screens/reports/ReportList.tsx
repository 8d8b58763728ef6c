import {FlashList} from '@shopify/flash-list';
import {ReactElement, ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardSegment} from '../../components/Card';
import {contentStyles} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../context/BusinessContext';
import type {Figure, Report} from '../../services/reports/report';
import {FigureRow} from './FigureRow';
import {ReportItem, RowItem, listCellLines, listReportItems} from './reportItems';
import {TableHeader, TableRow} from './TableRow';
import {useOpenFigure} from './useOpenFigure';

interface ReportListProps {
  /** Null while there are no tables to show. */
  report: Report | null;
  header: ReactElement;
  /** A button at the end of the first table's heading. */
  tableAction: ReactNode;
}

/** A report's tables and notes, below `header`. */
export function ReportList({report, header, tableAction}: ReportListProps): ReactNode {
  const formatter = useFormatter();
  const openFigure = useOpenFigure();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const items = useMemo(
    () => (report ? listReportItems(report, expandedTitles, {width, fontScale, formatter}) : []),
    [report, expandedTitles, width, fontScale, formatter],
  );

  function renderRow({kind, row, section, layout}: RowItem): ReactNode {
    const isTotal = kind === 'total';
    const expandSection = (): void => setExpandedTitles([...expandedTitles, section.title]);
    const pressFigure = (title: string, figure: Figure): void =>
      kind === 'folded' ? expandSection() : openFigure(title, figure);
    if (layout === null) {
      const [figure] = row.figures;
      const isPressable = figure && (kind === 'folded' || figure.source !== null);
      return (
        <FigureRow
          largestShare={section.rows[0]?.share ?? 1}
          row={row}
          isTotal={isTotal}
          onPress={isPressable ? () => pressFigure(row.label, figure) : undefined}
        />
      );
    }
    return (
      <TableRow
        label={row.label}
        detail={row.detail}
        dotColor={row.share === undefined ? undefined : row.color}
        lines={listCellLines(section, row)}
        layout={layout}
        isTotal={isTotal}
        onPressLabel={kind === 'folded' ? expandSection : undefined}
        onPressCell={({column, figure}) =>
          pressFigure(section.columns.length > 1 ? `${row.label} · ${column}` : row.label, figure)
        }
      />
    );
  }

  function renderItem({item, index}: {item: ReportItem; index: number}): ReactElement {
    return item.kind === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeader title={item.title} trailing={index === 0 && tableAction} />
        {index === 0 && report?.comparison && (
          <AppText variant="caption" style={styles.comparison}>
            Compared with {formatter.formatDateRange(report.comparison.range)}
          </AppText>
        )}
      </View>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.kind === 'columns' ? (
          <TableHeader columns={item.columns} layout={item.layout} />
        ) : (
          renderRow(item)
        )}
      </CardSegment>
    );
  }

  return (
    <View
      style={styles.list}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.notes}>
            {report?.notes.map(note => (
              <AppText key={note} variant="caption">
                {note}
              </AppText>
            ))}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  heading: {paddingTop: 8},
  comparison: {paddingHorizontal: 4, paddingBottom: 8},
  notes: {gap: 8, paddingHorizontal: 4, paddingTop: 12},
});
