import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {MoneyText} from '../../../components/MoneyText';

interface ItemHeadingProps {
  name: string;
  amount: number;
  isSigned?: boolean;
  caption: string;
}

/** Who and how much, at the top of a resolver's first card. */
export function ItemHeading({name, amount, isSigned, caption}: ItemHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" align="center">
        {name}
      </AppText>
      <MoneyText variant="figure" amount={amount} isSigned={isSigned} />
      <AppText variant="caption" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: 2, paddingHorizontal: 16, paddingVertical: 20},
});
