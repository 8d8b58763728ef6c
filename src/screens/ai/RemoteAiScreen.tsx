import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppButton} from '../../components/AppButton';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryScreen';
import {FormScreen} from '../../components/forms/FormScreen';
import {ToggleField} from '../../components/forms/fields';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {RemoteAiSettings, saveRemoteAiSettings} from '../../services/ai/providerKey';
import {VENDORS} from '../../services/ai/remote/vendors';
import {PayloadPreview} from './PayloadPreview';
import {ProviderFields} from './ProviderFields';
import {useIsOnline, useRemoteAiSettings, useStageState} from './aiQueries';
import {OFFLINE_TEXT, describeRemoteProblem} from './aiText';
import {RemoteAiFormResult, RemoteAiFormValues, remoteAiFormSchema} from './remoteAiForm';
import {useKeyCheck} from './useKeyCheck';

const TITLE = 'Remote AI';

function RemoteStatusNotice({isEnabled, provider}: RemoteAiSettings): ReactNode {
  const isOnline = useIsOnline();
  const {remotePause} = useStageState();
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-off-outline" text={OFFLINE_TEXT} />;
  }
  if (!isEnabled || !remotePause) {
    return null;
  }
  const problem = describeRemoteProblem(remotePause, VENDORS[provider.vendorId].name);
  return <Notice tone="warning" text={`${problem} Unsure payees stay in your Inbox.`} />;
}

function RemoteAiForm({settings}: {settings: RemoteAiSettings}): ReactNode {
  const database = useDatabase();
  const {keyStore} = usePlatform();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const {check, keyCheck} = useKeyCheck();
  const form = useForm<RemoteAiFormValues, unknown, RemoteAiFormResult>({
    resolver: zodResolver(remoteAiFormSchema),
    defaultValues: {
      isEnabled: settings.isEnabled,
      apiKey: '',
      vendorId: null,
      modelName: '',
      ...settings.provider,
    },
  });
  const [apiKey, vendorId, modelName] = useWatch({
    control: form.control,
    name: ['apiKey', 'vendorId', 'modelName'],
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  const save = useAction(
    (changed: RemoteAiSettings) => saveRemoteAiSettings(database, keyStore, changed),
    {
      onSuccess(_, {isEnabled, provider}) {
        showToast(provider ? `Remote AI is ${isEnabled ? 'on' : 'off'}` : 'Key removed');
        leaveScreen();
      },
    },
  );

  async function removeKey(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the key?',
      message: 'Remote AI is switched off, and the key is deleted from this phone.',
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await save.run({isEnabled: false, provider: null});
    }
  }

  const checked = keyCheck?.provider;
  const isCheckCurrent =
    checked?.apiKey === apiKey.trim() &&
    checked.vendorId === vendorId &&
    checked.modelName === modelName.trim();
  return (
    <FormScreen
      title={TITLE}
      actions={
        settings.provider
          ? [{icon: 'trash-can-outline', label: 'Remove key', onPress: removeKey}]
          : []
      }
      footer={
        <>
          <AppButton
            kind="secondary"
            title="Check key"
            isBusy={check.isPending}
            isDisabled={!isOnline}
            onPress={form.handleSubmit(provider => check.run(provider))}
          />
          <AppButton
            title="Save"
            isBusy={save.isPending}
            onPress={form.handleSubmit(({isEnabled, ...provider}) =>
              save.run({isEnabled, provider}),
            )}
          />
        </>
      }>
      <RemoteStatusNotice {...settings} />
      <RowCard>
        <ToggleField
          control={form.control}
          name="isEnabled"
          label="Use remote AI"
          hint="Only when the on-device model is unsure. Your provider may charge."
        />
      </RowCard>
      {keyCheck && isCheckCurrent && <Notice tone={keyCheck.tone} text={keyCheck.text} />}
      <ProviderFields form={form} />
      <PayloadPreview vendorId={vendorId} modelName={modelName} />
    </FormScreen>
  );
}

export function RemoteAiScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useRemoteAiSettings()}>
      {settings => <RemoteAiForm settings={settings} />}
    </QueryScreen>
  );
}
