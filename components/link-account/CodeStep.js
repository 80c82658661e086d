import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkForm } from './LinkForm';
import { useLinkEmail, useSendEmailCode } from '../../hooks/accountLinking';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { t } from '../../i18n';
import { EMAIL_CODE_LENGTH, extractEmailCode } from '../../utils/emailCode';
import { getErrorMessage } from '../../utils/errorMessages';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';
import { TextButton } from '../TextButton';
import { TextField } from '../TextField';

const REFUSED_CODE_ERRORS = ['invalid_code', 'code_expired', 'too_many_attempts'];

/** Takes the emailed code, and verifies it as soon as it is complete. */
export function CodeStep({ email, resendAt, onCodeSent, onChangeEmail, onLinked }) {
  const [code, setCode] = useState('');
  const isOffline = useIsOffline();
  const resendCode = useSendEmailCode(onCodeSent);
  const linkEmail = useLinkEmail(onLinked);
  const isCodeRefused = isRefusedCodeError(linkEmail.error);
  const isBusy = linkEmail.isPending || resendCode.isPending;

  // Back, by button or gesture, returns to the address instead of leaving the screen.
  usePreventRemove(true, onChangeEmail);

  function submitCode(completeCode) {
    resendCode.reset();
    linkEmail.mutate({ email, code: completeCode }, { onError: clearRefusedCode });
  }

  function clearRefusedCode(error) {
    if (isRefusedCodeError(error)) {
      setCode('');
    }
  }

  function changeCode(text) {
    const newCode = extractEmailCode(text);
    if (linkEmail.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    linkEmail.reset();
    if (newCode.length === EMAIL_CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function requestNewCode() {
    setCode('');
    linkEmail.reset();
    resendCode.mutate(email);
  }

  return (
    <LinkForm
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { email })}
      footer={
        <>
          {!isCodeRefused && <ErrorNotice error={linkEmail.error ?? resendCode.error} />}
          <Button
            label={t('account.code.verify')}
            disabled={code.length < EMAIL_CODE_LENGTH || isOffline}
            isBusy={linkEmail.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        errorMessage={isCodeRefused ? getErrorMessage(linkEmail.error) : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        inputStyle={styles.codeInput}
      />
      {resendCode.isSuccess && (
        <Notice tone="primary" icon="mail-outline" message={t('account.code.resent')} />
      )}
      <View>
        <ResendButton resendAt={resendAt} disabled={isBusy || isOffline} onPress={requestNewCode} />
        <TextButton
          label={t('account.code.changeEmail')}
          disabled={isBusy}
          onPress={onChangeEmail}
        />
      </View>
    </LinkForm>
  );
}

function ResendButton({ resendAt, disabled, onPress }) {
  const remainingSeconds = useRemainingSeconds(resendAt);
  if (remainingSeconds > 0) {
    return (
      <TextButton label={t('account.code.resendCountdown', { count: remainingSeconds })} disabled />
    );
  }
  return <TextButton label={t('account.code.resend')} disabled={disabled} onPress={onPress} />;
}

function isRefusedCodeError(error) {
  return REFUSED_CODE_ERRORS.includes(error?.code);
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: 28,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
