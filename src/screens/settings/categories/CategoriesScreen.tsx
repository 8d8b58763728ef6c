import {ReactNode, useState} from 'react';
import {ScrollView} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {CategoryAvatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Screen, contentStyles} from '../../../components/Screen';
import {TopTabs} from '../../../components/TopTabs';
import {useReferenceData} from '../../../context/BusinessContext';
import type {ScreenProps} from '../../../navigation/types';
import type {Category} from '../../../types';
import {ArchivableList} from '../ArchivableList';
import {CATEGORY_TYPE_OPTIONS, TRANSFER_EXPLANATION} from './categoryTypes';

export function CategoriesScreen({navigation}: ScreenProps<'Categories'>): ReactNode {
  const {categories, taxCodes} = useReferenceData();
  const [type, setType] = useState<Category['type']>('expense');

  function renderRow({id, name, ledgerCode, defaultTaxCodeId}: Category): ReactNode {
    const taxCode = defaultTaxCodeId === null ? undefined : taxCodes.get(defaultTaxCodeId);
    return (
      <ListRow
        key={id}
        hasChevron
        title={name}
        subtitle={taxCode?.code}
        leading={<CategoryAvatar categoryId={id} />}
        trailing={ledgerCode}
        onPress={() => navigation.navigate('CategoryEditor', {categoryId: id})}
      />
    );
  }

  return (
    <Screen
      title="Categories"
      footer={
        <AppButton
          icon="plus"
          title="Add category"
          onPress={() => navigation.navigate('CategoryEditor', {type})}
        />
      }>
      <TopTabs tabs={CATEGORY_TYPE_OPTIONS} value={type} onChange={setType} />
      <ScrollView key={type} contentContainerStyle={contentStyles.column}>
        {type === 'transfer' && <Notice text={TRANSFER_EXPLANATION} />}
        <ArchivableList
          items={[...categories.values()].filter(category => category.type === type)}
          renderRow={renderRow}
        />
      </ScrollView>
    </Screen>
  );
}
