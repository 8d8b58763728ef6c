import type {ReactNode} from 'react';
import {Icon} from '../../../components/Icon';
import {ListRow, ListRowProps} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({isSelected, onSelect, ...props}: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={props.title}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onSelect()}>
      <ListRow
        {...props}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'secondary'}
          />
        }
      />
    </Touchable>
  );
}
