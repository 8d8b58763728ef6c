import {ReactNode, useCallback, useState} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import {foldText} from '../../utils/text';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {useBottomSheet} from './BottomSheet';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  title: string;
  options: ChoiceOption<Value>[];
  selectedValue?: Value;
}

/** A list with more options than this gets a search field. */
const MAX_OPTIONS_WITHOUT_SEARCH = 9;

function ChoiceList<Value>({
  options,
  selectedValue,
  onChoose,
}: Choice<Value> & {onChoose: (value: Value) => void}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const {height} = useWindowDimensions();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const foldedSearch = foldText(searchText.trim());
  return (
    <View
      style={[
        styles.container,
        isSearchable ? {height: height * 0.7} : {maxHeight: height * 0.75},
      ]}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField isOnCard placeholder="Search" value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={options.filter(option => foldText(option.label).includes(foldedSearch))}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="secondary" align="center" style={styles.empty}>
            {searchText === ''
              ? 'There is nothing to choose from yet.'
              : `Nothing matches “${searchText}”.`}
          </AppText>
        }
        renderItem={({item}) => (
          <ListRow
            title={item.label}
            titleColor={
              item.isDestructive ? 'error' : item.value === selectedValue ? 'accent' : undefined
            }
            subtitle={item.subtitle}
            leading={item.leading}
            trailing={
              item.value === selectedValue ? <Icon name="check" color="accent" /> : item.trailing
            }
            onPress={() => onChoose(item.value)}
          />
        )}
      />
    </View>
  );
}

/** Returns a function that offers options in a sheet. It resolves undefined when dismissed. */
export function useChoiceSheet(): <Value>(choice: Choice<Value>) => Promise<Value | undefined> {
  const showSheet = useBottomSheet();
  return useCallback(
    <Value,>(choice: Choice<Value>) =>
      showSheet<Value>(choice.title, choose => <ChoiceList {...choice} onChoose={choose} />),
    [showSheet],
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  search: {paddingHorizontal: 16, paddingVertical: 4},
  list: {paddingBottom: 12},
  empty: {padding: 24},
});
