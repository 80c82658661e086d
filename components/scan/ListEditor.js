import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { t } from '../../i18n';
import { sanitizeListText } from '../../utils/listText';
import { Chip } from '../Chip';
import { TextField } from '../TextField';
import { WrappingRow } from '../WrappingRow';

const MAX_FIELD_HEIGHT = 380;

/** The field for a typed ingredient list, with Paste and Clear. `setText` is a state setter. */
export function ListEditor({ text, setText, errorMessage, disabled }) {
  const { readClipboardText } = useServices();
  const showToast = useShowToast();
  const { fontScale } = useWindowDimensions();

  function appendText(addedText) {
    setText((currentText) => [currentText.trimEnd(), addedText].filter(Boolean).join('\n'));
  }

  async function pasteText() {
    const clipboardText = sanitizeListText(await readClipboardText().catch(() => ''));
    if (clipboardText) {
      appendText(clipboardText);
    } else {
      showToast(t('scan.text.emptyClipboard'));
    }
  }

  function clearText() {
    setText('');
    showToast(t('scan.text.cleared'), {
      label: t('common.undo'),
      onPress: () => appendText(text),
    });
  }

  return (
    <>
      <TextField
        label={t('scan.text.label')}
        placeholder={t('scan.text.placeholder')}
        hint={t('scan.text.hint')}
        errorMessage={errorMessage}
        value={text}
        onChangeText={setText}
        editable={!disabled}
        multiline
        // Autocorrect would turn INCI names into ordinary words.
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="words"
        style={[styles.field, { maxHeight: MAX_FIELD_HEIGHT * fontScale }]}
        inputStyle={styles.input}
      />
      <WrappingRow>
        <Chip
          icon="clipboard-outline"
          label={t('scan.text.paste')}
          disabled={disabled}
          onPress={pasteText}
        />
        {text !== '' && (
          <Chip icon="close" label={t('common.clear')} disabled={disabled} onPress={clearText} />
        )}
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The field takes the space that the keyboard leaves, and a longer list scrolls inside it.
  field: { flexGrow: 1 },
  input: { flexGrow: 1, height: 96, lineHeight: 23, textAlignVertical: 'top' },
});
