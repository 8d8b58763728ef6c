import {ReactNode, useState} from 'react';
import {AppButton} from '../../../components/AppButton';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RadioRow} from '../../../components/RadioRow';
import {ScrollScreen} from '../../../components/Screen';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {listAccountOptions} from '../../../components/sheets/referenceOptions';
import {useReferenceData} from '../../../context/BusinessContext';
import {listAccountLabels} from '../../../services/imports/prepareImport';
import {PALETTE} from '../../../utils/palette';
import {useAddAccount} from '../../settings/accounts/useAddAccount';
import type {ImportDraft} from '../useImportDraft';
import {StepHeading} from './StepHeading';

interface AccountsStepProps {
  draft: ImportDraft;
  onContinue: (accountIds: (number | null)[]) => void;
}

const SKIP_LABEL = 'Don’t import';

function describeLabel(label: string, index: number): string {
  if (label === '') {
    return `Account ${index + 1}`;
  }
  return /\d{5}/.test(label) ? `Account ending ${label.slice(-4)}` : label;
}

export function AccountsStep({draft, onContinue}: AccountsStepProps): ReactNode {
  const reference = useReferenceData();
  const chooseOption = useChoiceSheet();
  const [accountIds, setAccountIds] = useState(draft.accountIds);
  const options = listAccountOptions(reference);
  const labels = listAccountLabels(draft.source).map(describeLabel);
  const addAccount = useAddAccount(accountId => {
    if (labels.length === 1) {
      setAccountIds([accountId]);
    }
  });

  async function chooseAccount(label: string, index: number): Promise<void> {
    const accountId = await chooseOption<number | null>({
      title: `Import ${label} into`,
      options: [
        ...options,
        {
          value: null,
          label: SKIP_LABEL,
          leading: <IconAvatar icon="cancel" color={PALETTE.grey} />,
        },
      ],
      selectedValue: accountIds[index],
    });
    if (accountId !== undefined) {
      setAccountIds(accountIds.map((id, otherIndex) => (otherIndex === index ? accountId : id)));
    }
  }

  const accountRows =
    labels.length === 1
      ? options.map(({value, label, leading}) => (
          <RadioRow
            key={value}
            title={label}
            leading={leading}
            isSelected={accountIds[0] === value}
            onSelect={() => setAccountIds([value])}
          />
        ))
      : labels.map((label, index) => {
          const option = options.find(({value}) => value === accountIds[index]);
          return (
            <ListRow
              key={index}
              hasChevron
              title={label}
              subtitle={option ? `Into ${option.label}` : 'Not imported. Tap to choose an account'}
              leading={option?.leading ?? <IconAvatar icon="help" color={PALETTE.grey} />}
              onPress={() => chooseAccount(label, index)}
            />
          );
        });

  return (
    <ScrollScreen
      title="Import statement"
      footer={
        <AppButton
          title="Continue"
          isDisabled={accountIds.every(id => id === null)}
          onPress={() => onContinue(accountIds)}
        />
      }>
      {labels.length === 1 ? (
        <StepHeading title="Which account is this statement for?" message={draft.fileName} />
      ) : (
        <StepHeading
          title={`This file has ${labels.length} accounts`}
          message={`Choose where each account in ${draft.fileName} belongs.`}
        />
      )}
      <RowCard>
        {accountRows}
        <ListRow
          title="Add an account"
          titleColor="accent"
          leading={<IconAvatar icon="plus" color={PALETTE.blue} />}
          onPress={addAccount}
        />
      </RowCard>
    </ScrollScreen>
  );
}
