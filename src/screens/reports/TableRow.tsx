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
  /** Null where the row is not compared. */
  figure: Figure | null;
  isPrevious: boolean;
}

export interface TableLayout {
  cellWidth: number;
  isStacked: boolean;
}

interface TableRowProps {
  label: string;
  detail?: string;
  /** Usually one line; a second holds the previous period. */
  lines: TableCell[][];
  layout: TableLayout;
  isTotal: boolean;
  onPressLabel?: () => void;
  onPressCell: (cell: TableCell & {figure: Figure}) => void;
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
  lines,
  layout,
  isTotal,
  onPressLabel,
  onPressCell,
}: TableRowProps): ReactNode {
  const {formatMoney} = useFormatter();
  const variant = isTotal ? 'strong' : 'label';

  function renderCell({column, figure, isPrevious}: TableCell): ReactNode {
    const style = [styles.cell, {width: layout.cellWidth}];
    return figure === null ? (
      <View key={column} style={style} />
    ) : (
      <Touchable
        key={column}
        aria-label={`${label}, ${column}, ${formatMoney(figure.amount)}`}
        onPress={() => onPressCell({column, figure, isPrevious})}
        style={style}>
        <MoneyText
          variant={isTotal ? 'strong' : 'body'}
          color={isPrevious ? 'secondary' : 'text'}
          amount={figure.amount}
        />
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, layout.isStacked && styles.stackedRow]}>
      <View style={layout.isStacked ? styles.stackedLabel : styles.label}>
        <AppText
          variant={variant}
          color={onPressLabel && 'accent'}
          numberOfLines={2}
          onPress={onPressLabel}>
          {label}
        </AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
      <View>
        {lines.map((cells, index) => (
          <View key={index}>
            {index > 0 && (
              <AppText
                variant="caption"
                align={layout.isStacked ? undefined : 'right'}
                style={styles.lineCaption}>
                Previous
              </AppText>
            )}
            <Cells layout={layout}>{cells.map(renderCell)}</Cells>
          </View>
        ))}
      </View>
    </View>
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
  headerCell: {minHeight: 36},
  lineCaption: {marginVertical: -9},
});
