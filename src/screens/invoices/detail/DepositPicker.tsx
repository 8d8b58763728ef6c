import {ReactNode, useState} from 'react';
import {View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {MoneyText} from '../../../components/MoneyText';
import {RadioRow} from '../../../components/RadioRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {DepositCandidate} from '../../../services/invoices/depositCandidates';
import {formatNearDate} from '../wording';

interface DepositPickerProps {
  candidates: DepositCandidate[];
  /** Null when the payment is to create its own transaction. */
  selected: DepositCandidate | null;
  onSelect: (candidate: DepositCandidate | null) => void;
}

const INITIAL_CANDIDATE_COUNT = 3;

function describeFit(candidate: DepositCandidate): string | false {
  if (candidate.namesInvoice) {
    return 'names this invoice';
  }
  if (candidate.isSameAmount) {
    return candidate.namesCustomer ? 'same amount and customer' : 'same amount';
  }
  return candidate.namesCustomer && 'same customer';
}

/** Offers the transactions that a payment or refund could be linked to, best fit first. */
export function DepositPicker({candidates, selected, onSelect}: DepositPickerProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(INITIAL_CANDIDATE_COUNT);
  return (
    <View>
      <SectionHeader
        title="Is it already in your books?"
        trailing={
          candidates.length > visibleCount && (
            <TextButton title="Show more" onPress={() => setVisibleCount(candidates.length)} />
          )
        }
      />
      <RowCard>
        {candidates.slice(0, visibleCount).map(candidate => (
          <RadioRow
            key={candidate.id}
            title={candidate.displayPayee}
            subtitle={[formatNearDate(formatter, candidate.date, today), describeFit(candidate)]
              .filter(text => text)
              .join(' · ')}
            trailing={<MoneyText amount={candidate.unlinkedAmount} />}
            isSelected={candidate.id === selected?.id}
            onSelect={() => onSelect(candidate)}
          />
        ))}
        <RadioRow
          title="No, add it"
          subtitle="A later import will recognise it"
          isSelected={selected === null}
          onSelect={() => onSelect(null)}
        />
      </RowCard>
    </View>
  );
}
