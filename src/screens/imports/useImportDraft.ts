import {useState} from 'react';
import {useProgressDialog} from '../../components/ProgressDialog';
import {showErrorToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {Action, useAction} from '../../context/useAction';
import type {PickedFile} from '../../platform/documentPicker';
import {getDateOrder} from '../../platform/locale';
import {loadAccountIdsByLabel} from '../../services/imports/importHistory';
import {
  PreparedImport,
  listAccountLabels,
  prepareImport,
} from '../../services/imports/prepareImport';
import {readPickedFile} from '../../services/imports/readPickedFile';
import type {ImportAnswers, StatementSource} from '../../services/imports/readStatement';
import {listActive} from '../../services/settings/referenceData';
import {FileProblem, describeFileProblem} from './importMessages';

export interface ImportDraft {
  fileName: string;
  source: StatementSource;
  /** The destination of each of the file's accounts; null to skip it, or while it is not chosen. */
  accountIds: (number | null)[];
  answers: ImportAnswers;
  /** Null until the accounts are confirmed. */
  prepared: PreparedImport | null;
}

interface ImportDraftControls {
  draft: ImportDraft | null;
  problem: FileProblem | null;
  /** Reads the given file, or one that the user picks. */
  openFile: Action<PickedFile | undefined>;
  /** Prepares the preview again with other accounts or further answers. */
  reviseDraft: Action<Partial<Pick<ImportDraft, 'accountIds' | 'answers'>>>;
}

/** Holds the file that is being imported. `presetAccountId` spares the user the choice of account. */
export function useImportDraft(
  presetAccountId: number | undefined,
  onChange: () => void,
): ImportDraftControls {
  const database = useDatabase();
  const {documentPicker, files, locale} = usePlatform();
  const activeIds = listActive(useReferenceData().accounts).map(account => account.id);
  const runWithProgress = useProgressDialog();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  function showDraft(nextDraft: ImportDraft): void {
    setProblem(null);
    setDraft(nextDraft);
    onChange();
  }

  function showFailure(message: string, error: unknown): void {
    const fileProblem = describeFileProblem(error);
    if (fileProblem) {
      setProblem(fileProblem);
      setDraft(null);
      onChange();
    } else {
      showErrorToast(message);
    }
  }

  async function prepareDraft(nextDraft: ImportDraft): Promise<void> {
    const plan = {...nextDraft, localeDateOrder: getDateOrder(locale)};
    const prepared = await runWithProgress('Checking against your books', options =>
      prepareImport(database, plan, options),
    );
    showDraft({...nextDraft, prepared});
  }

  async function readFile(givenFile: PickedFile | undefined): Promise<void> {
    const file = givenFile ?? (await documentPicker.pickFile());
    if (!file) {
      return;
    }
    const source = await runWithProgress('Reading the file', options =>
      readPickedFile(files, file, options),
    );
    const labels = listAccountLabels(source);
    const idsByLabel = await database.read(loadAccountIdsByLabel);
    const isPreset = presetAccountId !== undefined && labels.length === 1;
    const onlyAccountId = activeIds.length === 1 && labels.length === 1 ? activeIds[0] : undefined;
    const accountIds = isPreset
      ? [presetAccountId]
      : labels.map(
          label => activeIds.find(id => id === idsByLabel.get(label)) ?? onlyAccountId ?? null,
        );
    const nextDraft = {fileName: file.name, source, accountIds, answers: {}, prepared: null};
    return isPreset ? prepareDraft(nextDraft) : showDraft(nextDraft);
  }

  const openFile = useAction(readFile, {onError: showFailure});
  const reviseDraft = useAction(
    async ({accountIds, answers}: Partial<ImportDraft>) =>
      draft &&
      prepareDraft({
        ...draft,
        accountIds: accountIds ?? draft.accountIds,
        answers: {...draft.answers, ...answers},
      }),
    {onError: showFailure, allowsOverlap: true},
  );
  return {draft, problem, openFile, reviseDraft};
}
