// The rows of a section that has several columns. Where the cells do not fit beside the label, they
// wrap below it, in every row alike.
import {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/BusinessContext';
import type {Figure} from '../../services/reports/report';
import {sizes} from '../../theme';

export interface TableCell {
  column: string;
  figure: Figure;
  isPrevious: boolean;
}

export interface TableLayout {
  cellWidth: number;
  /** Whether the cells are below the label. */
  isStacked: boolean;
  /** Whether each cell has a line of its own, and names its column in place of a header. */
  isList: boolean;
}

interface TableRowProps {
  label: string;
  detail?: string;
  /** The colour of the row's slice in the chart. */
  dotColor?: string;
  /** Usually one line; a second holds the previous period. */
  lines: TableCell[][];
  layout: TableLayout;
  isTotal: boolean;
  onPressLabel?: () => void;
  onPressCell: (cell: TableCell) => void;
}

function Cells({layout, children}: PropsWithChildren<{layout: TableLayout}>): ReactNode {
  return <View style={[styles.cells, layout.isStacked && styles.stackedCells]}>{children}</View>;
}

export function TableHeader({
  columns,
  layout,
}: {
  columns: string[];
  layout: TableLayout;
}): ReactNode {
  return (
    <View aria-hidden style={styles.header}>
      <Cells layout={layout}>
        {columns.map(column => (
          <View key={column} style={[styles.cell, styles.headerCell, {width: layout.cellWidth}]}>
            <AppText variant="caption" align="right">
              {column}
            </AppText>
          </View>
        ))}
      </Cells>
    </View>
  );
}

export function TableRow({
  label,
  detail,
  dotColor,
  lines,
  layout,
  isTotal,
  onPressLabel,
  onPressCell,
}: TableRowProps): ReactNode {
  const {formatMoney} = useFormatter();
  const variant = isTotal ? 'strong' : 'label';

  function renderCell({column, figure, isPrevious}: TableCell): ReactNode {
    return (
      <Touchable
        key={column}
        aria-label={`${label}, ${column}, ${formatMoney(figure.amount)}`}
        disabled={figure.source === null && !onPressLabel}
        onPress={() => onPressCell({column, figure, isPrevious})}
        style={[styles.cell, layout.isList && styles.listCell, {width: layout.cellWidth}]}>
        {layout.isList && (
          <AppText variant="caption" style={styles.titleText}>
            {column}
          </AppText>
        )}
        <MoneyText
          variant={isTotal ? 'strong' : 'body'}
          color={isPrevious ? 'secondary' : 'text'}
          amount={figure.amount}
        />
      </Touchable>
    );
  }

  function renderLine(cells: TableCell[], labelContent: ReactNode): ReactNode {
    return (
      <View style={[styles.row, layout.isStacked && styles.stackedRow]}>
        <View style={layout.isStacked ? styles.stackedLabel : styles.label}>{labelContent}</View>
        <Cells layout={layout}>{cells.map(renderCell)}</Cells>
      </View>
    );
  }

  const [cells = [], previousCells] = lines;
  return (
    <>
      {renderLine(
        cells,
        <>
          <View style={styles.title}>
            {dotColor !== undefined && <View style={[styles.dot, {backgroundColor: dotColor}]} />}
            <AppText
              variant={variant}
              color={onPressLabel && 'accent'}
              numberOfLines={3}
              onPress={onPressLabel}
              style={styles.titleText}>
              {label}
            </AppText>
          </View>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </>,
      )}
      {previousCells && (
        <View style={styles.previousLine}>
          {renderLine(
            previousCells,
            !layout.isList && <AppText variant="caption">Previous</AppText>,
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: sizes.cardPadding},
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: sizes.cardPadding},
  stackedRow: {flexDirection: 'column', alignItems: 'stretch'},
  label: {flex: 1, paddingVertical: 10},
  stackedLabel: {paddingTop: 10, marginBottom: -8},
  cells: {flexDirection: 'row', justifyContent: 'flex-end'},
  stackedCells: {flexWrap: 'wrap'},
  cell: {minHeight: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center'},
  listCell: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8},
  headerCell: {minHeight: 36},
  previousLine: {marginTop: -12},
  title: {flexDirection: 'row', alignItems: 'center', gap: 8},
  titleText: {flexShrink: 1},
  dot: {width: 10, height: 10, borderRadius: 5},
});
