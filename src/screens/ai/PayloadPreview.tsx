import {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useReferenceData} from '../../context/BusinessContext';
import type {VendorId} from '../../platform/remoteCategoriser';
import {createRequestBody} from '../../services/ai/remote/protocol';
import {redactPayee} from '../../services/ai/remote/redactPayee';
import {VENDORS} from '../../services/ai/remote/vendors';
import {listActive} from '../../services/settings/referenceData';
import {createThemedStyles} from '../../theme';

const SAMPLE_BANK_TEXT = 'CARD PAYMENT TO PAPER CO 42.50 REF 20418833';

interface PayloadPreviewProps {
  vendorId: VendorId | null;
  modelName: string;
}

/** Shows the request for a sample bank line, made by the functions that make the real ones. */
export function PayloadPreview({vendorId, modelName}: PayloadPreviewProps): ReactNode {
  const styles = useStyles();
  const categoryNames = listActive(useReferenceData().categories).map(({name}) => name);
  const provider = vendorId
    ? {vendorId, modelName: modelName.trim()}
    : {vendorId: 'openai' as const, modelName: VENDORS.openai.defaultModelName};
  const body = createRequestBody(redactPayee(SAMPLE_BANK_TEXT), categoryNames, provider);
  const vendor = VENDORS[provider.vendorId];
  return (
    <View>
      <SectionHeader title="Exactly what is sent" />
      <Card style={styles.card}>
        <AppText>
          The payee’s name and your category names. Never amounts, balances, account numbers or
          images.
        </AppText>
        <AppText variant="caption">
          For the bank line “{SAMPLE_BANK_TEXT}”, {vendor.name} would receive your key and this:
        </AppText>
        <View style={styles.payload}>
          <AppText selectable color="accent" style={styles.code}>
            POST {vendor.url}
          </AppText>
          <AppText selectable style={styles.code}>
            {JSON.stringify(body, null, 2)}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8},
  payload: {gap: 8, marginTop: 4, padding: 12, borderRadius: 8, backgroundColor: colors.input},
  code: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    fontSize: 12,
    lineHeight: 17,
  },
}));
