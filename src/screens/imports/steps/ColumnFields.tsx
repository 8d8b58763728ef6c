import type {ReactNode} from 'react';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {CsvTable, getCell} from '../../../services/imports/csv/readCsvTable';
import type {ColumnMapping} from '../../../services/imports/statement';

interface ColumnFieldsProps {
  table: CsvTable;
  columns: ColumnMapping;
  onChange: (columns: ColumnMapping) => void;
}

interface ColumnField {
  label: string;
  indexes: (number | null)[];
  isRequired?: boolean;
  /** Returns the changes that choosing the column `index` makes. */
  assign: (index: number | null) => Partial<ColumnMapping>;
}

const EXAMPLE_RECORD_COUNT = 20;
const EXAMPLE_COUNT = 3;
const NONE_LABEL = 'Not used';

/** A single amount column and a pair of columns exclude each other. */
function listFields(columns: ColumnMapping): ColumnField[] {
  const withoutAmount = {amount: null, direction: null, fee: null};
  const directionField: ColumnField = {
    label: 'In or out',
    indexes: [columns.direction],
    assign: direction => ({direction}),
  };
  return [
    {label: 'Date', indexes: [columns.date], isRequired: true, assign: date => ({date})},
    {
      label: 'Description',
      indexes: columns.counterparties.length > 0 ? columns.counterparties : columns.descriptions,
      assign: index => ({
        counterparties: [],
        descriptions: index === null ? [] : [index],
        notes: columns.notes.filter(note => note !== index),
      }),
    },
    {
      label: 'Amount',
      indexes: [columns.amount],
      assign: amount => ({
        ...withoutAmount,
        amount,
        ...(amount !== null && {debit: null, credit: null}),
      }),
    },
    ...(columns.amount === null ? [] : [directionField]),
    {
      label: 'Money out',
      indexes: [columns.debit],
      assign: debit => ({debit, ...(debit !== null && withoutAmount)}),
    },
    {
      label: 'Money in',
      indexes: [columns.credit],
      assign: credit => ({credit, ...(credit !== null && withoutAmount)}),
    },
    {label: 'Balance', indexes: [columns.balance], assign: balance => ({balance})},
  ];
}

export function ColumnFields({table, columns, onChange}: ColumnFieldsProps): ReactNode {
  const chooseOption = useChoiceSheet();
  const getColumnName = (index: number): string => table.headings[index] || `Column ${index + 1}`;

  function listExamples(index: number): string {
    const cells = table.records
      .slice(0, EXAMPLE_RECORD_COUNT)
      .map(record => getCell(record.cells, index));
    return cells.filter(Boolean).slice(0, EXAMPLE_COUNT).join(' · ') || 'Empty';
  }

  async function chooseColumn({label, indexes, isRequired, assign}: ColumnField): Promise<void> {
    const options = table.headings.map((_, index) => ({
      value: index,
      label: getColumnName(index),
      subtitle: listExamples(index),
    }));
    const index = await chooseOption<number | null>({
      title: label,
      options: isRequired ? options : [...options, {value: null, label: NONE_LABEL}],
      selectedValue: indexes[0] ?? null,
    });
    if (index !== undefined) {
      onChange({...columns, ...assign(index)});
    }
  }

  return (
    <RowCard>
      {listFields(columns).map(field => (
        <ValueRow
          key={field.label}
          label={field.label}
          value={field.indexes
            .flatMap(index => (index === null ? [] : getColumnName(index)))
            .join(', ')}
          placeholder={field.isRequired ? 'Choose' : NONE_LABEL}
          onPress={() => chooseColumn(field)}
        />
      ))}
    </RowCard>
  );
}
