import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CategoryAvatar} from '../../components/Avatar';
import {CardSegment} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import type {Rule} from '../../types';
import {formatCondition} from './ruleText';

interface RuleRowProps {
  rule: Rule;
  isFirst: boolean;
  isLast: boolean;
  isReordering: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function RuleRow({rule, isFirst, isLast, isReordering, onMove}: RuleRowProps): ReactNode {
  const navigation = useNavigation();
  const title = formatCondition(useFormatter(), rule);
  const category = useReferenceData().categories.get(rule.categoryId);
  const subtitle = category?.archived ? `Paused: ${category.name} is archived` : category?.name;
  const arrows = (
    <View style={styles.arrows}>
      <IconButton
        icon="arrow-up"
        color="accent"
        label={`Move up: ${title}`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        color="accent"
        label={`Move down: ${title}`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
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

const styles = StyleSheet.create({
  arrows: {flexDirection: 'row'},
});
