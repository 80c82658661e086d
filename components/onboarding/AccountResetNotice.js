import { router } from 'expo-router';

import { t } from '../../i18n';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function AccountResetNotice({ wasLinked }) {
  return (
    <>
      <Notice
        title={t('onboarding.reset.title')}
        message={t(wasLinked ? 'onboarding.reset.linked' : 'onboarding.reset.anonymous')}
      />
      {wasLinked && (
        <Button
          variant="secondary"
          icon="log-in-outline"
          label={t('onboarding.reset.signIn')}
          onPress={() => router.navigate('/link-account')}
        />
      )}
    </>
  );
}
