import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';

/** The question that a step asks, and why it asks. */
export function StepHeading({title, message}: {title: string; message: string}): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 4, paddingHorizontal: 4, paddingVertical: 8},
});
