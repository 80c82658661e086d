import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { t } from '../../i18n';
import { playSuccessHaptic } from '../../utils/haptics';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

export function LinkedStep({ isExistingAccount }) {
  const navigateBack = useNavigateBack();
  const session = useSession();
  const { title, message } = t(
    `account.linked.${isExistingAccount ? 'existingAccount' : 'newAccount'}`,
  );
  useAnnouncement(title);
  useEffect(playSuccessHaptic, []);

  function finishLinking() {
    if (session.isProfileConfirmed) {
      navigateBack();
    } else {
      router.dismissTo('/onboarding/profile');
    }
  }

  return (
    <Screen footer={<Button label={t('account.linked.continue')} onPress={finishLinking} />}>
      <ScrollContent>
        <EmptyState icon="checkmark" title={title} message={message} />
      </ScrollContent>
    </Screen>
  );
}
