import {useQueryClient} from '@tanstack/react-query';
import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import manifest from '../../assets/model/manifest.json';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Card, RowCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import type {Tone} from '../../theme/tokens';
import {PALETTE} from '../../utils/palette';
import {ModelProgress} from './ModelProgress';
import {PayeeTrial} from './PayeeTrial';
import {ModelStatus, useModelStatus} from './aiQueries';
import {MODEL_STATUS_LABELS} from './aiText';

const BYTES_PER_MEGABYTE = 1_000_000;
const STATUS_TONES: Record<ModelStatus, Tone> = {
  loading: 'neutral',
  ready: 'success',
  failed: 'error',
};

export function ModelStatusScreen(): ReactNode {
  const status = useModelStatus();
  const queryClient = useQueryClient();
  return (
    <FormScreen title="On-device model">
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <IconAvatar icon="creation-outline" color={PALETTE.blue} size={48} />
          <View style={styles.title}>
            <AppText variant="heading">Private and offline</AppText>
            <Chip label={MODEL_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
          </View>
        </View>
        <AppText color="secondary">
          When no rule or past choice fits, the model picks one of your categories. It learns from
          what you confirm, and sends nothing from this phone.
        </AppText>
      </Card>
      {status === 'failed' && (
        <Notice
          tone="error"
          text="The model is not answering, so new payees wait in your Inbox. Rules and past choices still work."
          action={{title: 'Try again', onPress: () => queryClient.invalidateQueries()}}
        />
      )}
      <ModelProgress />
      {status !== 'failed' && <PayeeTrial />}
      <View>
        <SectionHeader title="Details" />
        <RowCard>
          <ListRow title="Version" trailing={manifest.version} />
          <ListRow
            title="Size"
            trailing={`${Math.round(manifest.byteCount / BYTES_PER_MEGABYTE)} MB`}
          />
          <ListRow
            title="Businesses it knows"
            trailing={manifest.businessCount.toLocaleString('en')}
          />
        </RowCard>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1, gap: 4},
});
