import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import packageManifest from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, IconName} from '../../components/Icon';
import {ScrollScreen} from '../../components/Screen';
import {WrenLogo} from '../../components/WrenLogo';

const TOPICS: {icon: IconName; title: string; text: string}[] = [
  {
    icon: 'shield-lock-outline',
    title: 'Your books stay on this phone',
    text: 'There is no account and no upload. Receipts are read on the phone; on an iPhone, Google’s text reader sends Google usage statistics, but never an image or its text. Your books are also left out of iCloud and Android backups, so export a backup now and then and keep it somewhere safe.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'Remote AI is your choice',
    text: 'It is off unless you turn it on with your own key. It then sends a payee’s name and your category names to your provider. It never sends amounts, balances or images.',
  },
  {
    icon: 'scale-balance',
    title: 'Not advice',
    text: 'Ledgerwren does not file tax returns or give tax, legal or accounting advice. Check tax figures before you rely on them.',
  },
  {
    icon: 'hand-heart-outline',
    title: 'Credits',
    text: 'The on-device model learned from brands and kinds of business collected by the OpenStreetMap community, place names from GeoNames (CC BY 4.0), and Stanford’s GloVe word vectors. The typeface is Inter.',
  },
];

export function AboutScreen(): ReactNode {
  return (
    <ScrollScreen title="About and privacy">
      <View style={styles.brand}>
        <WrenLogo size={72} />
        <AppText variant="title" style={styles.name}>
          Ledgerwren
        </AppText>
        <AppText variant="caption">Version {packageManifest.version}</AppText>
      </View>
      {TOPICS.map(({icon, title, text}) => (
        <Card key={title} style={styles.topic}>
          <View style={styles.heading}>
            <Icon name={icon} size={20} color="accent" />
            <AppText variant="strong" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText color="secondary">{text}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', paddingVertical: 12},
  name: {marginTop: 8},
  topic: {gap: 8},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
});
