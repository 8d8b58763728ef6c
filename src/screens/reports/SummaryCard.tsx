import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {Chip} from '../../components/Chip';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/BusinessContext';
import {describeChange} from '../../services/reports/describeChange';
import type {Report, SummaryLine} from '../../services/reports/report';
import {sizes, typography} from '../../theme';
import {useOpenFigure} from './useOpenFigure';

/** An amount with more characters than this is drawn smaller, to fit inside the donut. */
const DONUT_AMOUNT_LENGTH = 9;

function ChangeChip({report}: {report: Report}): ReactNode {
  const change = describeChange(report, useFormatter());
  if (change === null) {
    return null;
  }
  const icons = {up: 'arrow-top-right', down: 'arrow-bottom-right', level: 'arrow-right'} as const;
  const judgedTone = change.isGood ? 'success' : 'warning';
  return (
    <Chip
      icon={icons[change.direction]}
      tone={change.isGood === null ? 'neutral' : judgedTone}
      label={change.text}
    />
  );
}

function LegendRow({label, color, figure}: SummaryLine): ReactNode {
  const openFigure = useOpenFigure();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => openFigure(label, figure)}
      style={styles.legendRow}>
      <View style={[styles.dot, {backgroundColor: color}]} />
      <AppText style={styles.legendLabel}>{label}</AppText>
      <MoneyText amount={figure.amount} />
    </Touchable>
  );
}

/** A report's headline figure with its change, its chart and the chart's legend. */
export function SummaryCard({report}: {report: Report}): ReactNode {
  const {headline, chart, summaryLines, title} = report;
  const amountText = useFormatter().formatMoney(headline.figure.amount);
  const openFigure = useOpenFigure();
  const headlineProps = {
    'aria-label': `${headline.label} ${amountText}`,
    disabled: headline.figure.source === null,
    onPress: () => openFigure(headline.label, headline.figure),
  };

  if (chart.kind === 'donut') {
    const fontSize =
      typography.title.fontSize * Math.min(1, DONUT_AMOUNT_LENGTH / amountText.length);
    return (
      <Card style={styles.donutCard}>
        <Chart data={chart} label={`Chart of ${title}`}>
          <Touchable {...headlineProps} style={styles.centred}>
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {headline.label}
            </AppText>
            <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={{fontSize}}>
              {amountText}
            </AppText>
          </Touchable>
        </Chart>
        <View style={styles.centred}>
          <ChangeChip report={report} />
        </View>
      </Card>
    );
  }
  return (
    <Card style={summaryLines.length > 0 && styles.cardWithLegend}>
      <View style={styles.caption}>
        <AppText variant="caption">{headline.label}</AppText>
        <ChangeChip report={report} />
      </View>
      <Touchable {...headlineProps} style={styles.headline}>
        <MoneyText variant="figure" amount={headline.figure.amount} />
      </Touchable>
      <Chart data={chart} label={`Chart of ${title}`} />
      {summaryLines.map(line => (
        <LegendRow key={line.label} {...line} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  donutCard: {gap: 10, paddingTop: 20},
  centred: {alignItems: 'center'},
  cardWithLegend: {paddingBottom: 4},
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  headline: {minHeight: sizes.touchTarget},
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    marginHorizontal: -sizes.cardPadding,
    paddingHorizontal: sizes.cardPadding,
  },
  dot: {width: 11, height: 11, borderRadius: 6},
  legendLabel: {flex: 1},
});
