import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { ErrorNotice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { DiscardGuard } from '../../components/scan/DiscardGuard';
import { ListEditor } from '../../components/scan/ListEditor';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useScanState } from '../../contexts/ScanContext';
import { useSubmitAnalysis } from '../../hooks/submissions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { countExcessCharacters, sanitizeListText } from '../../utils/listText';

/** Progress returns here with the submitted text, and with `failureCode` if it was unusable. */
export default function TextEntryScreen() {
  const { failureCode } = useLocalSearchParams();
  const [initialText] = useState(useScanState().submission?.input.text ?? '');
  const [text, setText] = useState(initialText);
  const { submitAnalysis, isBusy, isAccepted, error } = useSubmitAnalysis();
  const isOffline = useIsOffline();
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
