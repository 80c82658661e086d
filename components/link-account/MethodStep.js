import { AppleLinkButton } from './AppleLinkButton';
import { LinkForm } from './LinkForm';
import { useAccount } from '../../hooks/account';
import {
  useIsAppleSignInAvailable,
  useLinkApple,
  useSendEmailCode,
} from '../../hooks/accountLinking';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { TextField } from '../TextField';

/** Offers the sign-in methods that the account does not have yet. */
export function MethodStep({ email, onEmailChange, onCodeSent, onLinked }) {
  const { data: account } = useAccount();
  const isOffline = useIsOffline();
  const sendCode = useSendEmailCode(onCodeSent);
  const linkApple = useLinkApple(onLinked);
  const canLinkApple = useIsAppleSignInAvailable() && !account?.isAppleLinked;
  // On a small phone, Apple's button would push the email field under the keyboard.
  const hasAppleButton = !useIsKeyboardVisible() && canLinkApple;
  const canLinkEmail = !account?.email;
  const canSendCode = email.trim() !== '' && !isOffline && !linkApple.isPending;
  const isEmailInvalid = sendCode.error?.code === 'invalid_email';

  function changeEmail(text) {
    // The code is verified against the address that it was sent to.
    if (!sendCode.isPending) {
      sendCode.reset();
      onEmailChange(text);
    }
  }

  function submitEmail() {
    if (canSendCode && !sendCode.isPending) {
      linkApple.reset();
      sendCode.mutate(email.trim());
    }
  }

  return (
    <LinkForm
      title={t('account.link.title')}
      subtitle={t('account.link.subtitle')}
      footer={
        canLinkEmail && (
          <>
            {!isEmailInvalid && <ErrorNotice error={sendCode.error} />}
            <Button
              label={t('account.link.sendCode')}
              disabled={!canSendCode}
              isBusy={sendCode.isPending}
              onPress={submitEmail}
            />
          </>
        )
      }
    >
      {hasAppleButton && (
        <AppleLinkButton
          disabled={isOffline || linkApple.isPending || sendCode.isPending}
          onPress={() => linkApple.mutate()}
        />
      )}
      <ErrorNotice error={linkApple.error} />
      {hasAppleButton && canLinkEmail && (
        <AppText variant="caption" align="center">
          {t('account.link.emailAlternative')}
        </AppText>
      )}
      {canLinkEmail && (
        <TextField
          label={t('account.link.emailLabel')}
          placeholder={t('account.link.emailPlaceholder')}
          hint={t('account.link.emailHint')}
          errorMessage={isEmailInvalid ? getErrorMessage(sendCode.error) : undefined}
          value={email}
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      )}
      <RowGroup>
        {t('account.link.benefits').map((benefit) => (
          <ListRow key={benefit.title} accessible {...benefit} />
        ))}
      </RowGroup>
    </LinkForm>
  );
}
