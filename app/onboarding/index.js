import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottleIllustration } from '../../components/BottleIllustration';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { DisclaimerCard } from '../../components/onboarding/DisclaimerCard';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextButton } from '../../components/TextButton';
import { useSession, useSessionManager } from '../../contexts/SessionContext';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';

const ILLUSTRATION_HEIGHT_RATIO = 0.2;

export default function OnboardingScreen() {
  const session = useSession();
  const signIn = useMutation({ mutationFn: useSessionManager().signInAnonymously });
  const [isAccepted, setIsAccepted] = useState(false);
  const { height: windowHeight } = useWindowDimensions();

  function signInAndOpen(route) {
    if (session) {
      router.navigate(route);
    } else {
      signIn.mutate(undefined, { onSuccess: () => router.navigate(route) });
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <BottleIllustration
          size={windowHeight * ILLUSTRATION_HEIGHT_RATIO}
          style={styles.illustration}
        />
        <PageHeading
          align="center"
          overline={t('common.appName')}
          title={t('onboarding.title')}
          subtitle={t('onboarding.subtitle')}
        />
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('onboarding.neutral.title')}
            subtitle={t('onboarding.neutral.subtitle')}
            accessibilityHint={t('about.sources.name')}
            onPress={() => router.navigate('/about/sources')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('onboarding.private.title')}
            subtitle={t('onboarding.private.subtitle')}
            accessibilityHint={t('about.privacy.name')}
            onPress={() => router.navigate('/about/privacy')}
          />
        </RowGroup>
        <View style={styles.actions}>
          <DisclaimerCard isAccepted={isAccepted} onAcceptedChange={setIsAccepted} />
          <ErrorNotice error={signIn.error} />
          <Button
            label={t('onboarding.continue')}
            disabled={!isAccepted}
            isBusy={signIn.isPending}
            onPress={() => signInAndOpen('/onboarding/profile')}
          />
          <TextButton
            label={t('onboarding.linkAccount')}
            disabled={!isAccepted || signIn.isPending}
            onPress={() => signInAndOpen('/link-account')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  actions: { gap: spacing.sm, marginTop: 'auto', marginBottom: -spacing.lg },
});
