import {ReactNode, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Pill, PillScroller} from '../../../components/Pill';
import {ValueRow} from '../../../components/forms/FieldRow';
import {TextField} from '../../../components/forms/fields';
import {useBooksQuery} from '../../../context/useBooksQuery';
import {listPayeeCompletions} from '../../../services/transactions/suggestForDraft';
import {sizes} from '../../../theme';
import {useDebouncedValue} from '../useDebouncedValue';
import {EditorProps, setField} from './formValues';

const COMPLETION_DELAY_MS = 80;

/** The payee, with earlier payees to complete it while it is being typed. */
export function PayeeField({form, stored, isLocked}: EditorProps): ReactNode {
  const {control} = form;
  const [payee, direction] = useWatch({control, name: ['displayPayee', 'direction']});
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText, COMPLETION_DELAY_MS);
  const {data: completions = []} = useBooksQuery(
    ['payeeCompletions', searchText],
    session => listPayeeCompletions(session, searchText),
    {keepsPreviousData: true},
  );
  const hint =
    stored?.isBankLine && stored.payee !== payee ? `On your statement: ${stored.payee}` : undefined;

  function completePayee(displayPayee: string): void {
    setField(form, 'displayPayee', displayPayee);
    setTypedText('');
    Keyboard.dismiss();
  }

  if (isLocked) {
    return <ValueRow label="Payee" value={payee} placeholder="None" hint={hint} />;
  }
  return (
    <>
      <TextField
        control={control}
        name="displayPayee"
        label="Payee"
        hint={hint}
        placeholder={direction === 'in' ? 'Who paid you?' : 'Who did you pay?'}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
      {typedText !== '' && completions.length > 0 && (
        <View style={styles.completions}>
          <PillScroller>
            {completions.map(completion => (
              <Pill
                key={completion}
                label={completion}
                icon="history"
                onPress={() => completePayee(completion)}
              />
            ))}
          </PillScroller>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  completions: {paddingHorizontal: sizes.screenMargin, paddingBottom: 12},
});
