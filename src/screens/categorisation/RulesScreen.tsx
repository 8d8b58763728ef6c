import {FlashList} from '@shopify/flash-list';
import {ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {useProgressDialog} from '../../components/ProgressDialog';
import {QueryScreen} from '../../components/QueryScreen';
import {BarAction, Screen, contentStyles} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadRules} from '../../services/categorisation/categoriser';
import {moveRule} from '../../services/categorisation/rules';
import type {Rule} from '../../types';
import {RuleRow} from './RuleRow';

const TITLE = 'Rules';

export function RulesScreen({navigation}: ScreenProps<'Rules'>): ReactNode {
  const database = useDatabase();
  const runWithProgress = useProgressDialog();
  const [isReordering, setIsReordering] = useState(false);
  const query = useBooksQuery(['rules'], loadRules);
  const move = useAction(({rule, index}: {rule: Rule; index: number}) =>
    runWithProgress('Applying your rules', options => moveRule(database, rule.id, index, options)),
  );
  const reorderAction: BarAction = {
    icon: 'swap-vertical',
    label: 'Reorder rules',
    onPress: () => setIsReordering(true),
  };

  return (
    <QueryScreen title={TITLE} query={query}>
      {rules => (
        <Screen
          title={TITLE}
          actions={rules.length > 1 && !isReordering ? [reorderAction] : []}
          footer={
            isReordering ? (
              <AppButton title="Done" onPress={() => setIsReordering(false)} />
            ) : (
              <AppButton
                icon="plus"
                title="Add rule"
                onPress={() => navigation.navigate('RuleEditor', {})}
              />
            )
          }>
          {rules.length === 0 ? (
            <EmptyState
              illustration="filter-variant"
              title="No rules yet"
              message="A rule files transactions for you, such as every payee that contains “fuel” under Vehicle."
            />
          ) : (
            <FlashList
              data={rules}
              keyExtractor={rule => String(rule.id)}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={contentStyles.list}
              ListHeaderComponent={
                <AppText variant="caption" style={styles.introduction}>
                  Rules are tried from the top. The first match decides.
                </AppText>
              }
              renderItem={({item, index}) => (
                <RuleRow
                  rule={item}
                  isFirst={index === 0}
                  isLast={index === rules.length - 1}
                  isReordering={isReordering}
                  onMove={offset => move.run({rule: item, index: index + offset})}
                />
              )}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {paddingHorizontal: 4, paddingBottom: 12},
});
