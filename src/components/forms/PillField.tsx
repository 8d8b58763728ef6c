import type {ReactNode} from 'react';
import {Control, FieldPath, FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../Icon';
import {Pill, PillGroup} from '../Pill';

interface PillFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The accessibility label of the group. */
  label: string;
  options: {value: Value; label: string; icon?: IconName}[];
  onChange?: (value: Value) => void;
}

/** A form row that shows all of its few options as pills. */
export function PillField<Values extends FieldValues, Output, Value>(
  props: PillFieldProps<Values, Output, Value>,
): ReactNode {
  const {field} = useController({control: props.control, name: props.name});

  function selectValue(value: Value): void {
    if (value !== field.value) {
      field.onChange(value);
      props.onChange?.(value);
    }
  }

  return (
    <View role="group" aria-label={props.label} style={styles.row}>
      <PillGroup isCentred>
        {props.options.map(({value, label, icon}) => (
          <Pill
            key={label}
            label={label}
            icon={icon}
            isSelected={value === field.value}
            onPress={() => selectValue(value)}
          />
        ))}
      </PillGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {padding: 8},
});
