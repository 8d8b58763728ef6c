import {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, sizes} from '../theme';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** Uses the input colour, for a field on a card or in a sheet. */
  isOnCard?: boolean;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  isOnCard,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, isOnCard && styles.onCard]}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  onCard: {backgroundColor: colors.input},
  input: {flex: 1, minHeight: sizes.touchTarget},
}));
