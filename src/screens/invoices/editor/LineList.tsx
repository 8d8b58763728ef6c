import {ReactNode, memo} from 'react';
import {UseFormReturn, useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {showToast} from '../../../components/toast';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {EditorData} from '../../../services/invoices/documentDetail';
import {MAX_LINE_COUNT} from '../../../services/invoices/drafts';
import {priceLines} from '../../../services/invoices/pricing';
import type {DocumentLine} from '../../../types/invoices';
import {LineRow} from '../LineRow';
import {TotalsTable} from '../TotalsTable';
import {EditorValues, convertToLineInput, createBlankLine, isBlankLine} from './editorValues';
import {LineFields} from './LineFields';

interface LineListProps {
  form: UseFormReturn<EditorValues>;
  data: EditorData;
  /** The one line that shows its fields. */
  openIndex: number | null;
  onOpen: (index: number | null) => void;
}

interface ClosedLineProps extends Pick<LineListProps, 'onOpen'> {
  line: DocumentLine;
  index: number;
}

/** Every keystroke prices all lines again, so a closed line compares its content. */
const ClosedLine = memo(
  ({line, index, onOpen}: ClosedLineProps) => (
    <RowCard>
      <Touchable
        feedback="highlight"
        accessibilityHint="Edits this item"
        onPress={() => onOpen(index)}>
        <LineRow line={line} />
      </Touchable>
    </RowCard>
  ),
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

/** The lines of a draft and their live totals. */
export function LineList({form, data, openIndex, onOpen}: LineListProps): ReactNode {
  const {control} = form;
  const reference = useReferenceData();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const {fields, append, insert, remove} = useFieldArray({control, name: 'lines'});
  useWatch({control, name: 'lines'});
  // Unlike the watched value, getValues agrees with `fields` in the render after an append or remove.
  const values = form.getValues('lines');
  const lines = priceLines(
    values.map(line => convertToLineInput(line, formatter)),
    data.pricing,
  );
  const isFull = fields.length >= MAX_LINE_COUNT;

  function addLine(isDiscount: boolean): void {
    const line = createBlankLine(reference, values[values.length - 1]);
    const focusName = `lines.${fields.length}.${isDiscount ? 'unitPrice' : 'description'}`;
    append({...line, isDiscount, description: isDiscount ? 'Discount' : ''}, {focusName});
    onOpen(fields.length);
  }

  function removeLine(index: number): void {
    const line = {...form.getValues(`lines.${index}`)};
    remove(index);
    onOpen(null);
    if (!isBlankLine(line)) {
      showToast('Item removed', {
        title: 'Undo',
        onPress() {
          insert(index, line, {shouldFocus: false});
          onOpen(index);
        },
      });
    }
  }

  return (
    <>
      <View>
        <SectionHeader title={data.kind === 'creditNote' ? 'Items to credit' : 'Items'} />
        <View style={styles.lines}>
          {lines.map((line, index) =>
            index === openIndex ? (
              <LineFields
                key={fields[index]?.id}
                form={form}
                data={data}
                index={index}
                line={line}
                onRemove={() => removeLine(index)}
              />
            ) : (
              <ClosedLine key={fields[index]?.id} line={line} index={index} onOpen={onOpen} />
            ),
          )}
          <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
            <AppButton
              kind="secondary"
              icon="plus"
              title={isFull ? `${MAX_LINE_COUNT} items at most` : 'Add item'}
              isDisabled={isFull}
              onPress={() => addLine(false)}
              style={!isLargeText && styles.rowButton}
            />
            {data.kind !== 'creditNote' && !isFull && (
              <AppButton
                kind="secondary"
                title="Add discount"
                onPress={() => addLine(true)}
                style={!isLargeText && styles.rowButton}
              />
            )}
          </View>
        </View>
      </View>
      <RowCard>
        <TotalsTable lines={lines} />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 8},
  buttons: {gap: 8},
  buttonRow: {flexDirection: 'row'},
  rowButton: {flex: 1},
});
