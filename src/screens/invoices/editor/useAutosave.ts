import {useQueryClient} from '@tanstack/react-query';
import createQueue from 'p-limit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {AppState} from 'react-native';
import {describeError} from '../../../components/describeError';
import {showErrorToast, showToast} from '../../../components/toast';
import {useFormatter} from '../../../context/BusinessContext';
import {describeInvoiceError} from '../describeInvoiceError';
import type {EditorValues} from './editorValues';

const SAVE_DELAY_MS = 500;

export interface Autosave {
  /** Saves the form now, and resolves the draft's id. */
  saveNow(): Promise<number>;
  /** Saves no more, because the draft was issued or deleted. */
  stop(): void;
  /** Why the latest save failed, in the user's words. */
  failure: string | null;
}

/** Saves the form shortly after each change, when the app leaves the foreground, and on closing. */
export function useAutosave(
  form: UseFormReturn<EditorValues>,
  initialId: number | undefined,
  save: (values: EditorValues, id: number | undefined) => Promise<{id: number}>,
): Autosave {
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  // Saves run in order, so that only the first one creates the draft.
  const [enqueue] = useState(() => createQueue(1));
  const state = useRef({
    id: initialId,
    savedJson: JSON.stringify(form.getValues()),
    hasSaved: false,
    isStopped: false,
  });
  const [failure, setFailure] = useState<string | null>(null);

  async function storeValues(values: EditorValues): Promise<number> {
    const {id} = await save(values, state.current.id);
    Object.assign(state.current, {id, savedJson: JSON.stringify(values), hasSaved: true});
    setFailure(null);
    return id;
  }

  /** Resolves the failure message, or null when the form is saved. */
  const saveChanges = useEffectEvent(() => {
    const json = JSON.stringify(form.getValues());
    return enqueue(async () => {
      try {
        if (!state.current.isStopped && json !== state.current.savedJson) {
          await storeValues(JSON.parse(json));
        }
        setFailure(null);
        return null;
      } catch (error) {
        const message = describeInvoiceError(error, formatter) ?? describeError(error);
        setFailure(message);
        return message;
      }
    });
  });

  const handleClose = useEffectEvent(async () => {
    const message = await saveChanges();
    if (message !== null) {
      showErrorToast(`Your last changes were not saved. ${message}`);
    } else if (state.current.hasSaved && !state.current.isStopped) {
      showToast(initialId === undefined ? 'Saved as a draft' : 'Changes saved');
      await queryClient.invalidateQueries();
    }
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: {values: true},
      callback() {
        clearTimeout(timer);
        timer = setTimeout(() => saveChanges(), SAVE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', () => saveChanges());
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
      handleClose();
    };
  }, [form]);

  return {
    saveNow() {
      const json = JSON.stringify(form.getValues());
      return enqueue(() => storeValues(JSON.parse(json)));
    },
    stop() {
      state.current.isStopped = true;
    },
    failure,
  };
}
