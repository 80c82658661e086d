import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { ErrorNotice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PageHeading } from '../../components/PageHeading';
import { DiscardGuard } from '../../components/scan/DiscardGuard';
import { ListEditor } from '../../components/scan/ListEditor';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useRetainedInput, useSubmitAnalysis } from '../../hooks/submissions';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { countExcessCharacters, sanitizeListText } from '../../utils/listText';

/** Progress returns here with the text's `analysisId`, and with `failureCode` if it failed. */
export default function TextEntryScreen() {
  const { analysisId, failureCode } = useLocalSearchParams();
  const [initialText] = useState(useRetainedInput(analysisId)?.text ?? '');
  const [text, setText] = useState(initialText);
  const { submitAnalysis, isBusy, isAccepted, error } = useSubmitAnalysis();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listText = sanitizeListText(text);
  const excessCount = countExcessCharacters(listText);

  return (
    <Screen
      header={<NavigationBar title={t('scan.text.title')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={isBusy ? t('scan.text.sending') : t('scan.analyze')}
            disabled={listText === '' || excessCount > 0 || isOffline}
            isBusy={isBusy}
            onPress={() => submitAnalysis({ text: listText })}
          />
        </>
      }
    >
      <ScrollContent>
        {!isKeyboardVisible && <PageHeading {...t('scan.text.heading')} />}
        <OfflineBanner message={t('scan.text.offline')} />
        <ListEditor
          text={text}
          setText={setText}
          errorMessage={getFieldError(excessCount, text === initialText && failureCode)}
          disabled={isBusy}
        />
      </ScrollContent>
      <DiscardGuard inputKind="text" isEnabled={listText !== '' && !isAccepted} />
    </Screen>
  );
}

function getFieldError(excessCount, failureCode) {
  if (excessCount > 0) {
    return t('scan.text.tooLong', { count: excessCount });
  }
  return failureCode ? t(`scan.text.failures.${failureCode}`) : undefined;
}
