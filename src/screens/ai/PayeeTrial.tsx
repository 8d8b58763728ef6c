import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {CategoryAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {TextField} from '../../components/forms/fields';
import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {suggestWithModel} from '../../services/ai/suggestWithModel';
import {AUTO_APPLY_CONFIDENCE} from '../../services/transactions/transactionRecord';

const MIN_PAYEE_LENGTH = 2;

/** Shows what the model makes of a payee that the user types. */
export function PayeeTrial(): ReactNode {
  const database = useDatabase();
  const {localModel} = usePlatform();
  const {categories} = useReferenceData();
  const {control} = useForm({defaultValues: {payee: ''}});
  const payee = useWatch({control, name: 'payee'}).trim();
  const hasPayee = payee.length >= MIN_PAYEE_LENGTH;
  const {data: suggestion} = useQuery({
    queryKey: ['payeeTrial', payee],
    queryFn: () => suggestWithModel(database, localModel, {payee, direction: 'out'}),
    enabled: hasPayee,
    placeholderData: keepPreviousData,
  });
  return (
    <View>
      <SectionHeader title="Try it" />
      <RowCard>
        <TextField
          control={control}
          name="payee"
          label="Payee"
          placeholder="A shop or supplier"
          autoCorrect={false}
        />
        {hasPayee && suggestion === null && (
          <ListRow title="No suggestion" subtitle="This payee would wait in your Inbox." />
        )}
        {hasPayee && suggestion && (
          <ListRow
            title={categories.get(suggestion.categoryId)?.name ?? ''}
            subtitle={suggestion.influences[0]}
            leading={<CategoryAvatar categoryId={suggestion.categoryId} />}
            trailing={
              <Chip
                label={`${Math.round(suggestion.confidence * 100)}%`}
                tone={suggestion.confidence >= AUTO_APPLY_CONFIDENCE ? 'success' : 'warning'}
              />
            }
          />
        )}
      </RowCard>
    </View>
  );
}
