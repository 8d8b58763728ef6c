import {ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {TextButton} from '../../components/TextButton';
import {Chart} from '../../components/charts/Chart';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import type {Answer, Figure} from '../../services/assistant/answer';
import {formatText, formatTextPart} from '../../services/assistant/formatAnswer';
import {createThemedStyles} from '../../theme';
import {getLocalDate} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {CitationRow} from './CitationRow';
import {useOpenCitation} from './useOpenCitation';

const PREVIEW_ROW_COUNT = 6;
const CHART_HEIGHT = 140;

function MonthChart({figures}: {figures: Figure[]}): ReactNode {
  const formatter = useFormatter();
  const name = figures[0]?.label ?? '';
  const labels = figures.map(({range}) => formatter.formatDate(range.from ?? '', 'shortMonth'));
  const series = [{name, color: PALETTE.blue, values: figures.map(figure => figure.value)}];
  return (
    <Chart data={{kind: 'bars', labels, series}} label={`${name} by month`} height={CHART_HEIGHT} />
  );
}

/** An answer's sentences, its chart, a row for each figure, and what qualifies them. */
export function AnswerView({answer, createdAt}: {answer: Answer; createdAt: string}): ReactNode {
  const {text, figures, chart, notes} = answer;
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const openCitation = useOpenCitation();
  const [isExpanded, setIsExpanded] = useState(figures.length <= PREVIEW_ROW_COUNT + 1);
  const rows = isExpanded ? figures : figures.slice(0, PREVIEW_ROW_COUNT);
  const largestValue = Math.max(1, ...figures.map(figure => figure.value));
  const checkedDate = getLocalDate(new Date(createdAt));
  return (
    <>
      <AppText>
        {text.map((part, index) =>
          part.kind === 'figure' ? (
            <AppText
              key={index}
              role="link"
              color="accent"
              style={styles.citation}
              onPress={() => openCitation(part.figure)}>
              {formatTextPart(part, formatter)}
            </AppText>
          ) : (
            formatTextPart(part, formatter)
          ),
        )}
      </AppText>
      {chart?.kind === 'months' && chart.figures.length > 1 && (
        <MonthChart figures={chart.figures} />
      )}
      {rows.length > 0 && (
        <View style={styles.rows}>
          {rows.map((figure, index) => (
            <CitationRow
              key={index}
              figure={figure}
              share={chart?.kind === 'shares' ? figure.value / largestValue : undefined}
              onPress={() => openCitation(figure)}
            />
          ))}
          {!isExpanded && (
            <TextButton
              title={`Show ${figures.length - rows.length} more`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
      {notes.length > 0 && (
        <AppText variant="caption">
          {notes.map(note => formatText(note, formatter)).join(' ')}
        </AppText>
      )}
      <Chip
        tone="success"
        icon="shield-check-outline"
        label={
          checkedDate === today
            ? 'Checked against your books'
            : `Checked on ${formatter.formatDate(checkedDate)}`
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  citation: {fontWeight: '600'},
  rows: {marginTop: 2, paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.divider},
}));
