import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PaywallHeader } from './PaywallHeader';
import { t } from '../../i18n';
import { colors } from '../../utils/theme';
import { PageHeading } from '../PageHeading';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

const GRADIENT = {
  colors: [colors.primaryBorder, colors.primaryBackground, colors.background],
  // The darkest color ends above the header, whose text needs a contrast of 4.5:1.
  locations: [0, 0.08, 0.3],
};

/** The Paywall's background, header and heading. With `checkout`, the header offers Restore. */
export function PaywallFrame({ title, checkout, footer, children }) {
  return (
    <LinearGradient {...GRADIENT} style={styles.background}>
      <Screen footer={footer} style={styles.screen}>
        <PaywallHeader checkout={checkout} />
        <ScrollContent contentStyle={styles.content}>
          <PageHeading align="center" overline={t('premium.paywall.overline')} title={title} />
          {children}
        </ScrollContent>
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  screen: { backgroundColor: 'transparent' },
  content: { paddingTop: 0 },
});
