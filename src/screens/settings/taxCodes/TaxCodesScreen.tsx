import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {IconAvatar} from '../../../components/Avatar';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ScrollScreen} from '../../../components/Screen';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {ScreenProps} from '../../../navigation/types';
import {getTaxName} from '../../../services/setup/countryDefaults';
import type {TaxCode} from '../../../types';
import {PALETTE} from '../../../utils/palette';
import {ArchivableList} from '../ArchivableList';
import {KIND_OPTIONS} from './taxCodeOptions';

export function TaxCodesScreen({navigation}: ScreenProps<'TaxCodes'>): ReactNode {
  const {business, taxCodes} = useReferenceData();
  const {formatRate} = useFormatter();
  const unregisteredText = `Your business isn’t registered for ${getTaxName(business.country)}, so it charges none and reclaims none.`;
  const detailsAction = {
    title: 'Business details',
    onPress: () => navigation.navigate('BusinessDetails', {}),
  };

  function renderRow({id, code, kind, category, ratePermille}: TaxCode): ReactNode {
    return (
      <ListRow
        key={id}
        hasChevron
        title={code}
        subtitle={KIND_OPTIONS.find(option => option.value === kind)?.label}
        leading={
          <IconAvatar
            icon="percent-outline"
            color={category === 'S' ? PALETTE.purple : PALETTE.grey}
          />
        }
        trailing={<AppText variant="strong">{formatRate(ratePermille)}</AppText>}
        onPress={() => navigation.navigate('TaxCodeEditor', {taxCodeId: id})}
      />
    );
  }

  return (
    <ScrollScreen
      title="Tax codes"
      footer={
        business.isTaxRegistered && (
          <AppButton
            icon="plus"
            title="Add tax code"
            onPress={() => navigation.navigate('TaxCodeEditor', {})}
          />
        )
      }>
      {taxCodes.size === 0 ? (
        <EmptyState
          illustration="percent-outline"
          title="No tax codes"
          message={
            business.isTaxRegistered
              ? 'Add a code for each rate that you charge or pay.'
              : unregisteredText
          }>
          {!business.isTaxRegistered && <AppButton kind="secondary" {...detailsAction} />}
        </EmptyState>
      ) : (
        <>
          {!business.isTaxRegistered && (
            <Notice text={unregisteredText} action={{...detailsAction, title: 'Change'}} />
          )}
          <ArchivableList items={[...taxCodes.values()]} renderRow={renderRow} />
          <AppText variant="caption" align="center">
            Rates change. Check them with your tax authority.
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
