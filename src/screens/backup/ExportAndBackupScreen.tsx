import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {Icon, IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import type {ScreenProps} from '../../navigation/types';
import type {ExportKind} from '../../services/backup/exportBooks';
import {PALETTE} from '../../utils/palette';
import {BackupStatusCard} from './BackupStatusCard';
import {UndoRestoreCard} from './UndoRestoreCard';
import {useExport} from './useExport';

interface ExportChoice {
  kind: ExportKind;
  title: string;
  subtitle: string;
  icon: IconName;
  color: string;
}

const BACKUPS: ExportChoice[] = [
  {
    kind: 'backup',
    title: 'Backup file (JSON)',
    subtitle: 'Restores everything exactly',
    icon: 'archive-arrow-down-outline',
    color: PALETTE.green,
  },
  {
    kind: 'archive',
    title: 'Everything (ZIP)',
    subtitle: 'A backup, plus receipt photos and invoice PDFs',
    icon: 'folder-zip-outline',
    color: PALETTE.orange,
  },
];

const EXPORTS: ExportChoice[] = [
  {
    kind: 'transactionsCsv',
    title: 'Transactions (CSV)',
    subtitle: 'For a spreadsheet',
    icon: 'table',
    color: PALETTE.blue,
  },
  {
    kind: 'invoicesCsv',
    title: 'Invoices (CSV)',
    subtitle: 'For a spreadsheet',
    icon: 'file-document-outline',
    color: PALETTE.pink,
  },
  {
    kind: 'journalCsv',
    title: 'Journal (CSV)',
    subtitle: 'Debits and credits, for accounting software',
    icon: 'scale-balance',
    color: PALETTE.purple,
  },
  {
    kind: 'journalText',
    title: 'Journal (plain text)',
    subtitle: 'For hledger',
    icon: 'text-box-outline',
    color: PALETTE.teal,
  },
];

export function ExportAndBackupScreen({navigation}: ScreenProps<'ExportAndBackup'>): ReactNode {
  const shareExport = useExport();

  function renderChoice({kind, title, subtitle, icon, color}: ExportChoice): ReactNode {
    return (
      <ListRow
        key={kind}
        title={title}
        subtitle={subtitle}
        leading={<IconAvatar icon={icon} color={color} />}
        trailing={<Icon name="export-variant" size={20} />}
        onPress={() => shareExport.run(kind)}
      />
    );
  }

  return (
    <ScrollScreen
      title="Export and backup"
      footer={
        <AppButton
          title="Back up now"
          isBusy={shareExport.isPending}
          onPress={() => shareExport.run('backup')}
        />
      }>
      <BackupStatusCard />
      <View>
        <SectionHeader title="Backup" />
        <RowCard>
          {BACKUPS.map(renderChoice)}
          <ListRow
            title="Restore from backup"
            leading={<IconAvatar icon="backup-restore" color={PALETTE.grey} />}
            hasChevron
            onPress={() => navigation.navigate('Restore', {})}
          />
        </RowCard>
      </View>
      <UndoRestoreCard />
      <View>
        <SectionHeader title="For your accountant" />
        <RowCard>{EXPORTS.map(renderChoice)}</RowCard>
      </View>
    </ScrollScreen>
  );
}
