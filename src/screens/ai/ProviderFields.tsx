import {ReactNode, useState} from 'react';
import {UseFormReturn, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Pill, PillGroup} from '../../components/Pill';
import {SectionHeader} from '../../components/SectionHeader';
import {TextField} from '../../components/forms/fields';
import {VENDOR_IDS, VendorId} from '../../platform/remoteCategoriser';
import {VENDORS, detectVendor} from '../../services/ai/remote/vendors';
import {sizes} from '../../theme/tokens';
import type {RemoteAiFormResult, RemoteAiFormValues} from './remoteAiForm';

interface ProviderFieldsProps {
  form: UseFormReturn<RemoteAiFormValues, unknown, RemoteAiFormResult>;
}

export function ProviderFields({form}: ProviderFieldsProps): ReactNode {
  const {control, setValue, formState} = form;
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const vendorId = useWatch({control, name: 'vendorId'});
  const vendorError = formState.errors.vendorId?.message;

  function selectVendor(id: VendorId | null): void {
    if (id !== vendorId) {
      const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};
      setValue('vendorId', id, options);
      setValue('modelName', id ? VENDORS[id].defaultModelName : '', options);
    }
  }

  return (
    <View>
      <SectionHeader title="Your provider" />
      <RowCard>
        <TextField
          control={control}
          name="apiKey"
          label="API key"
          placeholder="Paste your key"
          hint="Kept in this phone’s secure storage, and never in a backup."
          secureTextEntry={!isKeyVisible}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          // A key of an unknown form clears the choice, so that it cannot go to the previous vendor.
          onChangeText={apiKey => selectVendor(detectVendor(apiKey))}
          accessory={
            <IconButton
              icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isKeyVisible ? 'Hide key' : 'Show key'}
              onPress={() => setIsKeyVisible(!isKeyVisible)}
            />
          }
        />
        <View style={styles.vendors}>
          <AppText
            variant="caption"
            role={vendorError ? 'alert' : undefined}
            color={vendorError ? 'error' : 'secondary'}>
            {vendorError ??
              (vendorId
                ? `The key goes to ${VENDORS[vendorId].name} only. Some keys look alike, so correct this if it is wrong.`
                : 'Your key usually selects its provider. You can also choose it here.')}
          </AppText>
          <PillGroup>
            {VENDOR_IDS.map(id => (
              <Pill
                key={id}
                label={VENDORS[id].name}
                isSelected={id === vendorId}
                onPress={() => selectVendor(id)}
              />
            ))}
          </PillGroup>
        </View>
        {vendorId && (
          <TextField
            control={control}
            name="modelName"
            label="Model"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  vendors: {paddingHorizontal: sizes.cardPadding, paddingTop: 12, paddingBottom: 8, gap: 4},
});
