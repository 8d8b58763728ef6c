import {FlashList} from '@shopify/flash-list';
import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {CategoryAvatar} from '../../components/Avatar';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen, contentStyles} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadRules} from '../../services/categorisation/categoriser';
import {moveRule} from '../../services/categorisation/rules';
import type {Rule} from '../../types';
import {formatCondition} from './ruleText';

const TITLE = 'Rules';

export function RulesScreen({navigation}: ScreenProps<'Rules'>): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const {categories} = useReferenceData();
  const [isReordering, setIsReordering] = useState(false);
  const query = useBooksQuery(['rules'], loadRules);
  const move = useAction(({rule, index}: {rule: Rule; index: number}) =>
    moveRule(database, rule.id, index),
  );

  function renderRule(rule: Rule, index: number, ruleCount: number): ReactNode {
    const title = formatCondition(formatter, rule);
    const category = categories.get(rule.categoryId);
    const isFirst = index === 0;
    const isLast = index === ruleCount - 1;
    const subtitle = category?.archived ? `Paused: ${category.name} is archived` : category?.name;
    const arrows = (
      <View style={styles.arrows}>
        <IconButton
          icon="arrow-up"
          color="accent"
          label={`Move up: ${title}`}
          isDisabled={isFirst}
          onPress={() => move.run({rule, index: index - 1})}
        />
        <IconButton
          icon="arrow-down"
          color="accent"
          label={`Move down: ${title}`}
          isDisabled={isLast}
          onPress={() => move.run({rule, index: index + 1})}
        />
      </View>
    );
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {isReordering ? (
          <ListRow title={title} subtitle={subtitle} accessory={arrows} />
        ) : (
          <ListRow
            hasChevron
            title={title}
            subtitle={subtitle}
            leading={<CategoryAvatar categoryId={rule.categoryId} />}
            onPress={() => navigation.navigate('RuleEditor', {ruleId: rule.id})}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {rules => (
        <Screen
          title={TITLE}
          actions={
            rules.length > 1 && !isReordering
              ? [
                  {
                    icon: 'swap-vertical',
                    label: 'Reorder rules',
                    onPress: () => setIsReordering(true),
                  },
                ]
              : []
          }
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
              renderItem={({item, index}) => <>{renderRule(item, index, rules.length)}</>}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {paddingHorizontal: 4, paddingBottom: 12},
  arrows: {flexDirection: 'row'},
});
