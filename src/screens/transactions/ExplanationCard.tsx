import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Pill, PillGroup} from '../../components/Pill';
import {useReferenceData} from '../../context/BusinessContext';
import {AUTO_APPLY_CONFIDENCE} from '../../services/transactions/transactionRecord';
import type {Suggestion} from '../../types';
import {formatConfidence} from './wording';

const SOURCE_NAMES: Record<Suggestion['source'], string> = {
  rule: 'Applied by rule',
  history: 'From your history',
  similar: 'From a similar payee',
  localAi: 'On-device AI',
  remoteAi: 'Remote AI',
};

interface ExplanationCardProps {
  suggestion: Suggestion;
  /** The category that the screen shows, which may not be the suggested one. */
  categoryId: number | null;
  /** Without it, the other categories are not offered. */
  onChooseCategory?: (categoryId: number) => void;
}

/** Shows the stored reasons for a suggestion: its source, confidence, influences and alternatives. */
export function ExplanationCard({
  suggestion,
  categoryId,
  onChooseCategory,
}: ExplanationCardProps): ReactNode {
  const {categories} = useReferenceData();
  const {source, confidence, influences, alternatives} = suggestion;
  const isFollowed = categoryId === suggestion.categoryId;
  const choices = [suggestion, ...alternatives].filter(
    choice =>
      choice.categoryId !== categoryId && categories.get(choice.categoryId)?.archived === false,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="creation-outline" size={22} color="accent" />
        <AppText variant="strong" role="heading" style={styles.title}>
          {isFollowed
            ? 'Why this category?'
            : `Suggested: ${categories.get(suggestion.categoryId)?.name}`}
        </AppText>
        <Chip
          label={`${formatConfidence(confidence)} sure`}
          tone={confidence >= AUTO_APPLY_CONFIDENCE ? 'success' : 'warning'}
        />
      </View>
      <AppText variant="caption">{[`${SOURCE_NAMES[source]}.`, ...influences].join(' ')}</AppText>
      {onChooseCategory && choices.length > 0 && (
        <View style={styles.choices}>
          <PillGroup>
            {choices.map(choice => (
              <Pill
                key={choice.categoryId}
                label={`${categories.get(choice.categoryId)?.name} ${formatConfidence(choice.confidence)}`}
                onPress={() => onChooseCategory(choice.categoryId)}
              />
            ))}
          </PillGroup>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  choices: {marginTop: -4, marginBottom: -6},
});
