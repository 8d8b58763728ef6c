import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {ReactNode, useMemo} from 'react';
import {Control, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {RowCard} from '../../components/Card';
import {ToggleField} from '../../components/forms/fields';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {SectionHeader} from '../../components/SectionHeader';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {RulePreview, previewRule} from '../../services/categorisation/ruleMatches';
import {findConditionProblem} from '../../services/categorisation/ruleValidation';
import {getSignedAmount} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {RuleSubmission, RuleValues, parseCondition} from './ruleForm';
import {describeProblem, formatCondition} from './ruleText';

interface RuleMatchesProps {
  control: Control<RuleValues, unknown, RuleSubmission>;
  ruleId?: number;
  /** Whether the value's field already shows its error. */
  hasValueError: boolean;
}

/** Shows what the rule in the form matches while it is typed, and how it can be applied. */
export function RuleMatches({control, ruleId, hasValueError}: RuleMatchesProps): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const [field, op, value, categoryId] = useWatch({
    control,
    name: ['field', 'op', 'value', 'categoryId'],
  });
  const condition = useMemo(
    () => parseCondition(formatter, {field, op, value}),
    [formatter, field, op, value],
  );
  const problem = useMemo(() => findConditionProblem(condition), [condition]);
  const rule = {...condition, id: ruleId, categoryId: categoryId ?? undefined};
  // The next keystroke aborts `signal`, which ends the scan for the previous text.
  const query = useQuery({
    queryKey: ['rulePreview', rule],
    queryFn: ({signal}) => previewRule(database, rule, {signal}),
    enabled: problem === null,
    placeholderData: keepPreviousData,
  });

  function renderPreview({
    matchCount,
    unconfirmedCount,
    examples,
    overridingRule,
  }: RulePreview): ReactNode {
    if (matchCount === 0) {
      return (
        <Notice tone="neutral" text="No transactions match yet. The rule will sort new ones." />
      );
    }
    return (
      <>
        <View>
          <SectionHeader title={`Matches ${formatCount(matchCount, 'transaction')}`} />
          <RowCard>
            {examples.map(match => (
              <ListRow
                key={match.id}
                title={match.displayPayee}
                subtitle={formatter.formatDate(match.date)}
                trailing={<MoneyText isSigned amount={getSignedAmount(match)} />}
              />
            ))}
          </RowCard>
        </View>
        {(unconfirmedCount > 0 || overridingRule) && (
          <RowCard>
            {unconfirmedCount > 0 && (
              <ToggleField
                control={control}
                name="isAppliedToExisting"
                label={`Apply to ${formatCount(unconfirmedCount, 'unconfirmed transaction')}`}
                hint="What you have confirmed stays as it is."
              />
            )}
            {overridingRule && (
              <ToggleField
                control={control}
                name="isFirst"
                label="Try this rule first"
                hint={`An earlier rule also matches: ${formatCondition(formatter, overridingRule)}.`}
              />
            )}
          </RowCard>
        )}
      </>
    );
  }

  if (problem) {
    return value.trim() === '' || hasValueError ? null : (
      <Notice tone="warning" text={describeProblem(problem)} />
    );
  }
  return <QueryView query={query}>{renderPreview}</QueryView>;
}
