import {usePreventRemove} from '@react-navigation/native';
import {ReactNode, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {useProgressDialog} from '../../components/ProgressDialog';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import {ImportRequest, ImportResult, commitImport} from '../../services/imports/commitImport';
import {
  DEFAULT_CHOICES,
  listUndecidedRows,
  setOpeningBalance,
  setRowsIncluded,
} from '../../services/imports/preview';
import {findOpeningQuestion} from '../../services/imports/previewBalances';
import type {ImportAnswers} from '../../services/imports/readStatement';
import {describeImportResult} from './importMessages';
import {AccountsStep} from './steps/AccountsStep';
import {ChooseFileStep} from './steps/ChooseFileStep';
import {ColumnsStep} from './steps/ColumnsStep';
import {EntryQuestionStep} from './steps/EntryQuestionStep';
import {FormatQuestionStep} from './steps/FormatQuestionStep';
import {OpeningBalanceStep} from './steps/OpeningBalanceStep';
import {ReviewStep} from './steps/ReviewStep';
import {useImportDraft} from './useImportDraft';
import {useUndoImport} from './useUndoImport';

/** Leads from a file to its preview, through only those questions that the file leaves open. */
export function ImportStatementScreen({
  navigation,
  route,
}: ScreenProps<'ImportStatement'>): ReactNode {
  const {file, accountId} = route.params ?? {};
  const database = useDatabase();
  const runWithProgress = useProgressDialog();
  const undoAction = useUndoImport();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  /** The step that the user reopened from the preview. */
  const [reopenedStep, setReopenedStep] = useState<'accounts' | 'columns' | null>(null);
  const {draft, problem, openFile, reviseDraft} = useImportDraft(accountId, () => {
    setChoices(DEFAULT_CHOICES);
    setReopenedStep(null);
  });

  usePreventRemove(reopenedStep !== null, () => setReopenedStep(null));
  const leaveScreen = useUnsavedChangesGuard(reopenedStep === null && choices !== DEFAULT_CHOICES);

  const openGivenFile = useEffectEvent(openFile.run);
  useEffect(() => {
    if (file) {
      openGivenFile(file);
    }
  }, [file]);

  function finishImport(result: ImportResult): void {
    const undo = {title: 'Undo', onPress: () => undoAction.run(result.importBatchId)};
    showToast(describeImportResult(result), result.addedCount > 0 ? undo : undefined);
    leaveScreen(
      accountId === undefined ? () => navigation.popTo('Tabs', {screen: 'Inbox'}) : undefined,
    );
  }

  const commit = useAction(
    (request: ImportRequest) =>
      runWithProgress('Importing', options => commitImport(database, request, options)),
    {onSuccess: finishImport},
  );

  const preview = draft?.prepared?.preview;
  const undecidedRows = useMemo(
    () => (preview ? listUndecidedRows(preview, choices) : []),
    [preview, choices],
  );
  const openingQuestion = useMemo(
    () => preview && findOpeningQuestion(preview, choices),
    [preview, choices],
  );

  if (!draft) {
    return (
      <ChooseFileStep
        problem={problem}
        isBusy={openFile.isPending}
        onChooseFile={() => openFile.run(undefined)}
      />
    );
  }
  const {fileName, source, prepared} = draft;
  if (!prepared || reopenedStep === 'accounts') {
    return (
      <AccountsStep
        key={fileName}
        draft={draft}
        onContinue={accountIds => reviseDraft.run({accountIds})}
      />
    );
  }

  const [question] = prepared.requiredInputs;
  const questionProps = {
    source,
    prepared,
    onAnswer: (answers: ImportAnswers) => reviseDraft.run({answers}),
  };
  if (question === 'columns' || reopenedStep === 'columns') {
    return <ColumnsStep {...questionProps} />;
  }
  if (question) {
    return <FormatQuestionStep key={question} question={question} {...questionProps} />;
  }
  const [undecidedRow] = undecidedRows;
  if (undecidedRow) {
    return (
      <EntryQuestionStep
        row={undecidedRow}
        remainingCount={undecidedRows.length}
        onAnswer={isSame => setChoices(setRowsIncluded(choices, [undecidedRow], !isSame))}
      />
    );
  }
  if (openingQuestion) {
    const {id} = openingQuestion.account;
    return (
      <OpeningBalanceStep
        key={id}
        {...openingQuestion}
        onAnswer={amount => setChoices(setOpeningBalance(choices, id, amount))}
      />
    );
  }
  return (
    <ReviewStep
      fileName={fileName}
      preview={prepared.preview}
      choices={choices}
      isBusy={commit.isPending}
      onChange={setChoices}
      onOpenStep={setReopenedStep}
      onImport={() =>
        commit.run({fileName, preview: prepared.preview, choices, layout: prepared.layout})
      }
    />
  );
}
