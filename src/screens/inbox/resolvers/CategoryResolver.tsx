import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {CategoryAvatar} from '../../../components/Avatar';
import {Card, RowCard} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {Pill, PillGroup} from '../../../components/Pill';
import {QueryView} from '../../../components/QueryView';
import {SectionHeader} from '../../../components/SectionHeader';
import {SkeletonRows} from '../../../components/SkeletonRows';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {listCategoryOptions} from '../../../components/sheets/referenceOptions';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {PayeeGroup, listGroupMembers} from '../../../services/inbox/payeeGroups';
import {listCommonCategoryIds} from '../../../services/transactions/suggestForDraft';
import {getSignedAmount} from '../../../utils/money';
import type {Direction} from '../../../types';
import {ExplanationCard} from '../../transactions/ExplanationCard';
import {formatPayee} from '../../transactions/wording';
import {useCategoriseGroup} from '../useInboxActions';
import {ItemHeading} from './ItemHeading';
import {ResolverProps, ResolverScreen} from './ResolverScreen';

const MAX_MEMBER_COUNT = 20;
const COMMON_CATEGORY_COUNT = 6;

function GroupMembers({group}: {group: PayeeGroup}): ReactNode {
  const navigation = useNavigation();
  const {accounts} = useReferenceData();
  const {formatDate} = useFormatter();
  const {normPayee, direction, transactionCount} = group;
  const query = useBooksQuery(['payeeGroupMembers', normPayee, direction], session =>
    listGroupMembers(session, group, MAX_MEMBER_COUNT),
  );
  const pluralTitle =
    transactionCount > MAX_MEMBER_COUNT ? `Latest ${MAX_MEMBER_COUNT}` : 'Filed together';
  return (
    <View>
      <SectionHeader title={transactionCount === 1 ? 'Transaction' : pluralTitle} />
      <QueryView query={query} placeholder={<SkeletonRows rowCount={1} />}>
        {members => (
          <RowCard>
            {members.map(({id, date, amount, payee, accountId}) => (
              <ListRow
                key={id}
                title={formatPayee(payee)}
                subtitle={`${formatDate(date)} · ${accounts.get(accountId)?.name}`}
                trailing={<MoneyText amount={getSignedAmount({direction, amount})} isSigned />}
                hasChevron
                onPress={() => navigation.navigate('TransactionEditor', {transactionId: id})}
              />
            ))}
          </RowCard>
        )}
      </QueryView>
    </View>
  );
}

function CommonCategories({
  direction,
  onChoose,
}: {
  direction: Direction;
  onChoose: (categoryId: number) => void;
}): ReactNode {
  const {categories} = useReferenceData();
  const {data: categoryIds = []} = useBooksQuery(['commonCategories', direction], session =>
    listCommonCategoryIds(session, direction),
  );
  return (
    <Card style={styles.commonCategories}>
      <AppText variant="strong" role="heading">
        What was this for?
      </AppText>
      <AppText variant="caption">
        Choose once, and this payee is sorted for you from now on.
      </AppText>
      <PillGroup>
        {categoryIds
          .slice(0, COMMON_CATEGORY_COUNT)
          .flatMap(id => categories.get(id) ?? [])
          .map(({id, name, icon}) => (
            <Pill key={id} label={name} icon={icon as IconName} onPress={() => onChoose(id)} />
          ))}
      </PillGroup>
    </Card>
  );
}

export function CategoryResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'category'>>): ReactNode {
  const reference = useReferenceData();
  const {formatDate} = useFormatter();
  const chooseOption = useChoiceSheet();
  const categorise = useCategoriseGroup(item);
  const {suggestion, direction, totalAmount, transactionCount} = item;
  const category = reference.categories.get(suggestion?.categoryId ?? 0);
  const taxCode = reference.taxCodes.get(category?.defaultTaxCodeId ?? 0);

  async function chooseCategory(): Promise<void> {
    const options = listCategoryOptions(reference, direction);
    const categoryId = await chooseOption({title: 'Category', options});
    if (categoryId !== undefined) {
      await categorise.run(categoryId);
    }
  }

  const footer = suggestion ? (
    <>
      <AppButton kind="secondary" title="Change" onPress={chooseCategory} />
      <AppButton
        title="Confirm"
        isBusy={categorise.isPending}
        onPress={() => categorise.run(suggestion.categoryId)}
      />
    </>
  ) : (
    <AppButton title="Choose a category" isBusy={categorise.isPending} onPress={chooseCategory} />
  );
  return (
    <ResolverScreen title="Check the category" footer={footer} {...props}>
      <RowCard>
        <ItemHeading
          name={formatPayee(item.displayPayee)}
          amount={getSignedAmount({direction, amount: totalAmount})}
          isSigned
          caption={
            transactionCount === 1
              ? formatDate(item.date, 'full')
              : `${transactionCount} transactions, the latest on ${formatDate(item.date)}`
          }
        />
        {category && (
          <ListRow
            title={category.name}
            subtitle={taxCode ? `Suggested, usually with ${taxCode.code}` : 'Suggested category'}
            leading={<CategoryAvatar categoryId={category.id} />}
            hasChevron
            onPress={chooseCategory}
          />
        )}
      </RowCard>
      {suggestion ? (
        <ExplanationCard
          suggestion={suggestion}
          categoryId={suggestion.categoryId}
          onChooseCategory={categorise.run}
        />
      ) : (
        <CommonCategories direction={direction} onChoose={categorise.run} />
      )}
      <GroupMembers group={item} />
    </ResolverScreen>
  );
}

const styles = StyleSheet.create({
  commonCategories: {gap: 4, paddingBottom: 10},
});
