import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Control, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {IconAvatar, InitialsAvatar} from '../../../components/Avatar';
import {ValueRow} from '../../../components/forms/FieldRow';
import {Notice} from '../../../components/Notice';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {hideToast} from '../../../components/toast';
import {sizes} from '../../../theme';
import type {Customer} from '../../../types';
import {PALETTE} from '../../../utils/palette';
import type {EditorValues} from './editorValues';

interface CustomerFieldProps {
  control: Control<EditorValues>;
  customers: Customer[];
  isReadOnly: boolean;
  /** Points out a missing address, which cannot be added to an issued invoice. */
  needsAddress: boolean;
}

export function CustomerField({
  control,
  customers,
  isReadOnly,
  needsAddress,
}: CustomerFieldProps): ReactNode {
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
    // The toast that asks for a customer would outlast the choice.
    hideToast();
    const choice = customers.length === 0 ? 'new' : await chooseCustomer();
    if (choice === 'new') {
      navigation.navigate('CustomerEditor', {returnKey: route.key});
    } else if (choice !== undefined) {
      field.onChange(choice);
    }
  }

  const customer = customers.find(({id}) => id === field.value);
  const lacksAddress = needsAddress && customer?.address === '';
  return (
    <View>
      <ValueRow
        label="Customer"
        value={customer?.name}
        placeholder={customers.length === 0 ? 'Add a customer' : 'Choose'}
        error={fieldState.error?.message}
        onPress={isReadOnly ? undefined : changeCustomer}
      />
      {lacksAddress && (
        <View style={styles.notice}>
          <Notice
            text="A tax invoice should show their address."
            action={{
              title: 'Add address',
              onPress: () =>
                navigation.navigate('CustomerEditor', {
                  customerId: customer.id,
                  focusField: 'address',
                }),
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: sizes.screenMargin, paddingBottom: 12},
});
