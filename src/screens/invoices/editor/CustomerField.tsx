import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Control, useController} from 'react-hook-form';
import {IconAvatar, InitialsAvatar} from '../../../components/Avatar';
import {ValueRow} from '../../../components/forms/FieldRow';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import type {Customer} from '../../../types';
import {PALETTE} from '../../../utils/palette';
import type {EditorValues} from './editorValues';

interface CustomerFieldProps {
  control: Control<EditorValues>;
  customers: Customer[];
  isReadOnly: boolean;
}

export function CustomerField({control, customers, isReadOnly}: CustomerFieldProps): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const chooseOption = useChoiceSheet();
  const {field, fieldState} = useController({control, name: 'customerId'});

  function chooseCustomer(): Promise<number | 'new' | undefined> {
    return chooseOption<number | 'new'>({
      title: 'Customer',
      selectedValue: field.value ?? undefined,
      options: [
        {
          value: 'new',
          label: 'New customer',
          leading: <IconAvatar icon="plus" color={PALETTE.blue} />,
        },
        ...customers.map(({id, name, email}) => ({
          value: id,
          label: name,
          subtitle: email,
          leading: <InitialsAvatar name={name} />,
        })),
      ],
    });
  }

  async function changeCustomer(): Promise<void> {
    const choice = customers.length === 0 ? 'new' : await chooseCustomer();
    if (choice === 'new') {
      navigation.navigate('CustomerEditor', {returnKey: route.key});
    } else if (choice !== undefined) {
      field.onChange(choice);
    }
  }

  return (
    <ValueRow
      label="Customer"
      value={customers.find(customer => customer.id === field.value)?.name}
      placeholder={customers.length === 0 ? 'Add a customer' : 'Choose'}
      error={fieldState.error?.message}
      onPress={isReadOnly ? undefined : changeCustomer}
    />
  );
}
