import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {Report} from '../../services/reports/report';
import {ReportFormat, shareReport} from '../../services/reports/shareReport';

function ExportButton({report, format}: {report: Report | null; format: ReportFormat}): ReactNode {
  const platform = usePlatform();
  const formatter = useFormatter();
  const share = useAction((sharedReport: Report) =>
    shareReport(platform, formatter, sharedReport, format),
  );
  return (
    <AppButton
      kind="secondary"
      title={`Export ${format.toUpperCase()}`}
      isBusy={share.isPending}
      isDisabled={report === null}
      onPress={() => report && share.run(report)}
      style={styles.button}
    />
  );
}

/** Two buttons of equal width, because neither is the primary action. Null disables both. */
export function ExportButtons({report}: {report: Report | null}): ReactNode {
  return (
    <View style={styles.row}>
      <ExportButton report={report} format="csv" />
      <ExportButton report={report} format="pdf" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
