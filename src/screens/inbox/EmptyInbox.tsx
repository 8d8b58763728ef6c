import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {TextButton} from '../../components/TextButton';
import type {InboxSummary} from '../../services/inbox/inboxSummary';
import {lightColors, useColors} from '../../theme';
import {formatCount} from '../../utils/text';
import {ImportButton} from '../transactions/ImportButton';
import {useMonthName} from './useMonthName';

function EmptyTray(): ReactNode {
  const {accent, card, onPrimary} = useColors();
  const line = {strokeWidth: 3, strokeLinejoin: 'round', strokeLinecap: 'round'} as const;
  return (
    <Svg width={116} height={116} viewBox="0 0 116 116">
      <Path
        d="M23 60l10-26h50l10 26v23a6 6 0 0 1-6 6H29a6 6 0 0 1-6-6z"
        fill={card}
        stroke={accent}
        {...line}
      />
      <Path d="M23 60h22c1 14 25 14 26 0h22" fill="none" stroke={accent} {...line} />
      <Circle cx={91} cy={32} r={15} fill={lightColors.success} />
      <Path d="M84 32l5 5 9-10" fill="none" stroke={onPrimary} {...line} />
    </Svg>
  );
}

export function EmptyInbox({summary}: {summary: InboxSummary | undefined}): ReactNode {
  const navigation = useNavigation();
  const monthName = useMonthName(summary);
  const automaticCount = summary?.automaticCount ?? 0;
  const idleMessage = summary?.hasTransactions
    ? 'Your books are up to date.'
    : 'Start with a bank statement or a receipt.';
  const message =
    automaticCount > 0
      ? `${formatCount(automaticCount, 'transaction')} sorted for you in ${monthName}.`
      : idleMessage;
  return (
    <EmptyState
      illustration={<EmptyTray />}
      title="Nothing needs review."
      message={summary ? message : ' '}>
      <ImportButton />
      <AppButton
        kind="secondary"
        icon="camera-outline"
        title="Scan a receipt"
        onPress={() => navigation.navigate('ReceiptCapture', {})}
      />
      {automaticCount > 0 && (
        <TextButton
          title="See what was sorted"
          onPress={() => navigation.navigate('AutomaticallySorted')}
        />
      )}
    </EmptyState>
  );
}
