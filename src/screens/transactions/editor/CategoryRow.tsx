import {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {IconAvatar} from '../../../components/Avatar';
import {ValueRow} from '../../../components/forms/FieldRow';
import {ChoiceOption, useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {listAccountOptions, listCategoryOptions} from '../../../components/sheets/referenceOptions';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {getUnlinkedAmount} from '../../../services/transactions/amounts';
import {PALETTE} from '../../../utils/palette';
import {useAddAccount} from '../../settings/accounts/useAddAccount';
import {EMPTY_LINE, createLine} from './SplitCards';
import {EditorProps, setField} from './formValues';

type Choice = number | 'split' | 'transfer';

const SPLIT_OPTION: ChoiceOption<Choice> = {
  value: 'split',
  label: 'Split between categories',
  leading: <IconAvatar icon="call-split" color={PALETTE.purple} />,
};
const TRANSFER_OPTION: ChoiceOption<Choice> = {
  value: 'transfer',
  label: 'Transfer between accounts',
  leading: <IconAvatar icon="bank-transfer" color={PALETTE.blue} />,
};

/** Chooses a category, a split or a transfer. `categoryId` is the chosen or the suggested one. */
export function CategoryRow({
  form,
  stored,
  isLocked,
  categoryId,
}: EditorProps & {categoryId: number | null}): ReactNode {
  const reference = useReferenceData();
  const {formatMoney} = useFormatter();
  const chooseOption = useChoiceSheet();
  const {field, fieldState} = useController({control: form.control, name: 'allocation'});
  const allocation = field.value;
  const direction = form.watch('direction');
  const isLinked = stored !== null && stored.linkedAmount > 0;
  const addAccount = useAddAccount(accountId => field.onChange({kind: 'transfer', accountId}));

  async function chooseTransferAccount(): Promise<void> {
    const otherAccounts = listAccountOptions(reference).filter(
      ({value}) => value !== form.getValues('accountId'),
    );
    const accountId = await chooseOption<number | 'new'>({
      title: direction === 'out' ? 'To which account?' : 'From which account?',
      options: [
        ...otherAccounts,
        {
          value: 'new',
          label: 'Add an account',
          leading: <IconAvatar icon="plus" color={PALETTE.grey} />,
        },
      ],
      selectedValue: allocation.kind === 'transfer' ? allocation.accountId : undefined,
    });
    if (accountId === 'new') {
      addAccount();
    } else if (accountId !== undefined) {
      field.onChange({kind: 'transfer', accountId});
    }
  }

  async function chooseAllocation(): Promise<void> {
    const choice = await chooseOption<Choice>({
      title: 'Category',
      options: [
        SPLIT_OPTION,
        ...(isLinked ? [] : [TRANSFER_OPTION]),
        ...listCategoryOptions(reference, direction),
      ],
      selectedValue:
        allocation.kind === 'split' || allocation.kind === 'transfer'
          ? allocation.kind
          : (categoryId ?? undefined),
    });
    if (choice === 'transfer') {
      await chooseTransferAccount();
    } else if (choice === 'split') {
      if (form.getValues('lines').length === 0) {
        setField(form, 'lines', [createLine(reference, categoryId), EMPTY_LINE]);
      }
      field.onChange({kind: 'split'});
    } else if (choice !== undefined) {
      field.onChange({kind: 'category', categoryId: choice});
    }
  }

  function describeAllocation(): {value: string | undefined; hint?: string} {
    if (allocation.kind === 'transfer') {
      const accountName = reference.accounts.get(allocation.accountId)?.name;
      return {
        value: `Transfer ${direction === 'out' ? 'to' : 'from'} ${accountName}`,
        hint: isLocked ? undefined : 'Both accounts are kept in step. Your profit is not affected.',
      };
    }
    return {
      value:
        allocation.kind === 'split' ? 'Split' : reference.categories.get(categoryId ?? 0)?.name,
      hint: isLinked
        ? `For the ${formatMoney(getUnlinkedAmount(stored.amount, stored))} that pays no invoice.`
        : undefined,
    };
  }

  return (
    <ValueRow
      label="Category"
      placeholder={isLocked ? 'None' : 'Choose a category'}
      error={fieldState.error?.message}
      onPress={isLocked ? undefined : chooseAllocation}
      {...describeAllocation()}
    />
  );
}
