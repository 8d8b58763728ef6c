import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PALETTE} from '../../utils/palette';
import {useIsOnline, useModelStatus, useRemoteAiSettings, useStageState} from './aiQueries';
import {MODEL_STATUS_LABELS, OFFLINE_TEXT} from './aiText';

/** The card of the AI section in Settings. */
export function AiSettingsRows(): ReactNode {
  const navigation = useNavigation();
  const modelStatus = useModelStatus();
  const isEnabled = useRemoteAiSettings().data?.isEnabled ?? false;
  const isOnline = useIsOnline();
  const enabledLabel = useStageState().remotePause ? 'Paused' : 'On';
  return (
    <RowCard>
      <ListRow
        title="On-device model"
        leading={<IconAvatar icon="creation-outline" color={PALETTE.blue} />}
        trailing={MODEL_STATUS_LABELS[modelStatus]}
        hasChevron
        onPress={() => navigation.navigate('ModelStatus')}
      />
      <ListRow
        title="Remote AI"
        subtitle={isEnabled && !isOnline ? OFFLINE_TEXT : undefined}
        leading={
          <IconAvatar
            icon={isEnabled ? 'cloud-outline' : 'cloud-off-outline'}
            color={isEnabled ? PALETTE.purple : PALETTE.grey}
          />
        }
        trailing={isEnabled ? enabledLabel : 'Off'}
        hasChevron
        onPress={() => navigation.navigate('RemoteAi')}
      />
    </RowCard>
  );
}
