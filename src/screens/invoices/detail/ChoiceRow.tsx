import type {ReactNode} from 'react';
import {Icon} from '../../../components/Icon';
import {ListRow, ListRowProps} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button as a row. */
export function ChoiceRow({isSelected, onPress, ...rowProps}: ChoiceRowProps): ReactNode {
  const icon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <Touchable role="radio" aria-checked={isSelected} feedback="highlight" onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={<Icon name={icon} color={isSelected ? 'accent' : 'secondary'} />}
      />
    </Touchable>
  );
}
