import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { AppText } from './app-text';
import { Dialog, type DialogProps } from './dialog';
import { FieldError, TextField } from './text-field';

interface InputDialogProps<Value> extends Omit<DialogProps, 'onConfirm' | 'children'> {
  label: string;
  inputProps: TextInputProps;
  /** Returns null for input that `errorMessage` explains. */
  parseInput: (input: string) => Value | null;
  errorMessage: string;
  onSubmit: (value: Value) => void;
}

export function InputDialog<Value>({
  label,
  inputProps,
  parseInput,
  errorMessage,
  onSubmit,
  ...dialogProps
}: InputDialogProps<Value>) {
  const [input, setInput] = useState(inputProps.defaultValue ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const value = parseInput(input);
  const submitInput = () => (value === null ? setWasSubmitted(true) : onSubmit(value));
  // With `autoFocus`, Android focuses the field before the dialog has a window, and opens no keyboard.
  return (
    <Dialog {...dialogProps} onShow={() => inputRef.current?.focus()} onConfirm={submitInput}>
      <AppText variant="label">{label}</AppText>
      <TextField
        label={label}
        ref={inputRef}
        selectTextOnFocus
        onChangeText={setInput}
        onSubmitEditing={submitInput}
        {...inputProps}
      />
      {wasSubmitted && value === null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}
