import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { submitTypedCode } from '../scanThunks';
import { ErrorMessage } from './ErrorMessage';

const MAX_CODE_LENGTH = 200;

/** Keeps the sheet and its text for an error that retyping can fix; passes other results on. */
export function CodeEntrySheet({ isVisible, onResult, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState(null);
  const isSubmitting = useRef(false);
  const inputRef = useRef(null);
  const isBlank = text.trim() === '';

  function changeText(newText) {
    setText(newText);
    setErrorText(null);
  }

  async function submitCode() {
    // The second result of a double tap, "Already scanned", would replace the success.
    if (isBlank || isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    setErrorText(null);
    const result = await dispatch(submitTypedCode(text));
    isSubmitting.current = false;

    if (result.status === 'invalidCode') {
      setErrorText(t('game.results.invalidCode'));
    } else if (result.status === 'saveFailed') {
      setErrorText(t('game.saveFailed'));
    } else {
      setText('');
      onClose();
      onResult(result);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('game.codeEntry.title')}
      subtitle={t('game.codeEntry.help')}
      footer={<Button label={t('game.codeEntry.submit')} disabled={isBlank} onPress={submitCode} />}
      // With autoFocus, Android asks for the keyboard before the modal's window can show one.
      onShown={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label={t('game.codeEntry.label')}
        icon="keyboard-outline"
        placeholder={t('game.codeEntry.placeholder')}
        value={text}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        spellCheck={false}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <ErrorMessage text={errorText} />
    </Sheet>
  );
}
