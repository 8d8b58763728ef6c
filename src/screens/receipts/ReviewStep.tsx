import {CommonActions, StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {FormScreen} from '../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {showToast} from '../../components/toast';
import {useBooks} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import {
  TransactionMatch,
  findDuplicateReceipt,
  findMatchingTransactions,
} from '../../services/receipts/findMatches';
import {
  ReceiptValues,
  getExtractedValues,
  listFieldConfidences,
} from '../../services/receipts/receiptValues';
import {MatchTarget, saveReceipt} from '../../services/receipts/saveReceipt';
import type {Scan} from '../../services/receipts/scanReceipt';
import type {Receipt} from '../../types';
import {MatchRow} from './MatchRow';
import {ReceiptFormView} from './ReceiptFormView';
import {useMatchActions} from './useMatchActions';
import {useReceiptForm} from './useReceiptForm';

interface ReviewStepProps {
  scan: Scan;
  returnRouteKey?: string;
  onCrop: () => void;
  onRetake: () => void;
}

interface Submission {
  values: ReceiptValues;
  /** What becomes of the receipt: `match` opens the picker, and `return` hands it to the caller. */
  outcome: MatchTarget | 'match' | 'later' | 'return';
}

function useSuggestions(values: ReceiptValues | null): {
  bestMatch?: TransactionMatch;
  isDuplicate?: boolean;
} {
  const {data} = useBooksQuery(
    ['receiptSuggestions', values],
    async session =>
      values && {
        bestMatch: (await findMatchingTransactions(session, values)).find(match => match.isLikely),
        isDuplicate: (await findDuplicateReceipt(session, values)) !== null,
      },
    {keepsPreviousData: true},
  );
  return data ?? {};
}

export function ReviewStep({scan, returnRouteKey, onCrop, onRetake}: ReviewStepProps): ReactNode {
  const books = useBooks();
  const {files} = usePlatform();
  const {business} = useReferenceData();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const leaveScreen = useUnsavedChangesGuard(true);
  const {chooseAccount, announceMatch} = useMatchActions();
  const confidences = listFieldConfidences(scan.fields);
  const form = useReceiptForm({initialValues: getExtractedValues(scan.fields), confidences});
  const {bestMatch, isDuplicate} = useSuggestions(form.values);

  function finishReview(receipt: Receipt, {outcome}: Submission): void {
    if (outcome === 'match') {
      leaveScreen(() =>
        navigation.dispatch(StackActions.replace('ReceiptMatch', {receiptId: receipt.id})),
      );
      return;
    }
    if (outcome === 'return') {
      navigation.dispatch({
        ...CommonActions.setParams({scannedReceiptId: receipt.id}),
        source: returnRouteKey,
      });
    } else if (outcome === 'later') {
      showToast('Saved to your Inbox until its transaction arrives');
    } else {
      announceMatch(receipt, outcome);
    }
    leaveScreen();
  }

  const save = useAction(
    ({values, outcome}: Submission) =>
      saveReceipt(books, files, {
        scan,
        values,
        target: typeof outcome === 'object' ? outcome : undefined,
      }),
    {onSuccess: finishReview},
  );

  function submitReceipt(outcome: Submission['outcome']): void {
    form.submit(values => save.run({values, outcome}));
  }

  function createTransaction(): void {
    form.submit(async values => {
      const accountId = await chooseAccount();
      if (accountId !== undefined) {
        await save.run({values, outcome: {accountId}});
      }
    });
  }

  async function changePhoto(openStep: () => void): Promise<void> {
    const confirmation = {
      title: 'Read the receipt again?',
      message: 'This replaces what you typed.',
      confirmTitle: 'Continue',
    };
    if (!form.isDirty || (await requestConfirmation(confirmation))) {
      openStep();
    }
  }

  const isForEditor = returnRouteKey !== undefined;
  const footer = isForEditor ? (
    <AppButton
      title="Attach receipt"
      isBusy={save.isPending}
      onPress={() => submitReceipt('return')}
    />
  ) : (
    <>
      <AppButton
        kind="secondary"
        title="Create transaction"
        isDisabled={save.isPending}
        onPress={createTransaction}
      />
      <AppButton
        title="Attach to transaction"
        isBusy={save.isPending}
        onPress={() => submitReceipt('match')}
      />
    </>
  );

  return (
    <FormScreen
      title="Check receipt"
      actions={[{icon: 'crop', label: 'Crop', onPress: () => changePhoto(onCrop)}]}
      footer={footer}>
      {scan.fields.total === null && !scan.foreignCurrency && (
        <Notice
          tone="warning"
          text={`We couldn’t read ${confidences.length === 0 ? 'this photo' : 'the total'}. Retake it in good light, or type the details below.`}
          action={{title: 'Retake', onPress: () => changePhoto(onRetake)}}
        />
      )}
      {scan.foreignCurrency && (
        <Notice
          tone="warning"
          text={`This receipt seems to be in ${scan.foreignCurrency}. Enter what it cost you in ${business.currency}.`}
        />
      )}
      <ReceiptFormView uri={files.getUri(scan.image.path)} form={form} />
      {isDuplicate && !save.isPending && (
        <Notice
          tone="warning"
          text="You already have a receipt with this merchant, date and total."
        />
      )}
      {!isForEditor && (
        <View>
          <SectionHeader
            title={bestMatch ? 'Best match' : 'No match yet'}
            trailing={<TextButton title="Save for later" onPress={() => submitReceipt('later')} />}
          />
          {bestMatch ? (
            <RowCard>
              <MatchRow
                match={bestMatch}
                onPress={() => submitReceipt({transactionId: bestMatch.id})}
              />
            </RowCard>
          ) : (
            <Notice text="Paid by card? Save it for later, and it’s attached when you import your statement." />
          )}
        </View>
      )}
    </FormScreen>
  );
}
