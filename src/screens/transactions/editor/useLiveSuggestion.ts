import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import {usePlatform} from '../../../context/PlatformContext';
import {suggestForDraft} from '../../../services/transactions/suggestForDraft';
import type {Suggestion} from '../../../types';
import {useDebouncedValue} from '../useDebouncedValue';
import {EditorProps, readAmount} from './formValues';

const TYPING_DELAY_MS = 250;

/**
 * Returns the suggestion for what the form holds. A stored transaction keeps the suggestion that
 * decided it, until it is unconfirmed and a field that the pipeline reads is edited.
 */
export function useLiveSuggestion({form: {control}, stored}: EditorProps): Suggestion | null {
  const database = useDatabase();
  const {localModel} = usePlatform();
  const formatter = useFormatter();
  const [payeeText, noteText, amountText, direction] = useWatch({
    control,
    name: ['displayPayee', 'note', 'amount', 'direction'],
  });
  const input = {
    displayPayee: useDebouncedValue(payeeText.trim(), TYPING_DELAY_MS),
    note: useDebouncedValue(noteText.trim(), TYPING_DELAY_MS),
    amount: useDebouncedValue(readAmount(formatter, amountText), TYPING_DELAY_MS),
    direction,
  };
  const isEdited = (['displayPayee', 'note', 'amount', 'direction'] as const).some(
    field => input[field] !== stored?.[field],
  );
  const isLive = isEdited && stored?.status !== 'confirmed';
  const {data} = useQuery({
    queryKey: ['draftSuggestion', stored?.id, input],
    queryFn: () => suggestForDraft(database, localModel, stored, input),
    enabled: isLive,
    placeholderData: keepPreviousData,
  });
  return isLive && data !== undefined ? data : (stored?.suggestion ?? null);
}
