import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, type TextInput } from 'react-native';
import type { NameError } from '../../library/entryNames';
import {
  describeFileError,
  describeNameError,
} from '../../library/errorMessages';
import type { EntryKind } from '../../library/model';
import { getFileErrorCode } from '../../services/FileError';
import Button from '../Button';
import DialogActions from '../modal/DialogActions';
import { useEnclosingModal } from '../modal/useModalTransition';
import TextField from '../TextField';

interface NameFormProps {
  initialName?: string;
  submitLabel: 'Create' | 'Rename';
  /** What a failure is about: the renamed entry, or the directory that gets a new one. */
  subjectKind: EntryKind;
  /** Resolves to null on success. */
  onSubmit: (name: string) => Promise<NameError | null>;
  /** Called with the accepted name after the dialog has closed. */
  onFinished?: (name: string) => void;
  children?: ReactNode;
}

export default function NameForm({
  initialName = '',
  submitLabel,
  subjectKind,
  onSubmit,
  onFinished,
  children,
}: NameFormProps): ReactElement {
  const { dismissModal, hasOpened } = useEnclosingModal();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  // Android opens no keyboard for a field that takes focus before its modal's window has it.
  useEffect(() => {
    if (hasOpened) {
      input.current?.focus();
    }
  }, [hasOpened]);

  async function submitName(): Promise<void> {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      const nameError = await onSubmit(name);
      if (!nameError) {
        dismissModal(() => onFinished?.(name));
        return;
      }
      setErrorMessage(describeNameError(nameError));
    } catch (error) {
      setErrorMessage(
        `Couldn't ${submitLabel.toLowerCase()} it: ${describeFileError(getFileErrorCode(error), subjectKind)}.`,
      );
    }
    setIsSubmitting(false);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        errorMessage={errorMessage}
        ref={input}
        autoFocus={Platform.OS !== 'android'}
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => void submitName()}
      />
      {children}
      <DialogActions>
        <Button
          label={submitLabel}
          variant="filled"
          disabled={isSubmitting}
          onPress={() => void submitName()}
        />
      </DialogActions>
    </>
  );
}
