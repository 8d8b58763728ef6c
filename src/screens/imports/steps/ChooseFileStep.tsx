import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {ScrollScreen} from '../../../components/Screen';
import {PALETTE} from '../../../utils/palette';
import type {FileProblem} from '../importMessages';

interface ChooseFileStepProps {
  /** Why the previous file could not be read. */
  problem: FileProblem | null;
  isBusy: boolean;
  onChooseFile: () => void;
}

export function ChooseFileStep({problem, isBusy, onChooseFile}: ChooseFileStepProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen
      title="Import statement"
      actions={[
        {
          icon: 'history',
          label: 'Import history',
          onPress: () => navigation.navigate('ImportHistory'),
        },
      ]}
      footer={
        <AppButton
          title={problem ? 'Choose another file' : 'Choose file'}
          isBusy={isBusy}
          onPress={onChooseFile}
        />
      }>
      {problem ? (
        <EmptyState illustration="file-alert-outline" tone="warning" {...problem} />
      ) : (
        <>
          <EmptyState
            illustration="bank-transfer-in"
            title="Bring in your bank’s transactions"
            message="From any bank or card. The file is read on this phone and never uploaded."
          />
          <RowCard>
            <ListRow
              leading={<IconAvatar icon="download-outline" color={PALETTE.blue} />}
              title="Download from your bank"
              subtitle="Export as CSV, OFX, QFX or QIF."
            />
            <ListRow
              leading={<IconAvatar icon="eye-outline" color={PALETTE.teal} />}
              title="Review every row"
              subtitle="Duplicates are spotted for you."
            />
            <ListRow
              leading={<IconAvatar icon="undo-variant" color={PALETTE.purple} />}
              title="Change your mind later"
              subtitle="A whole import can be undone."
            />
          </RowCard>
        </>
      )}
    </ScrollScreen>
  );
}
