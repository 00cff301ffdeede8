import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Dialog, type DialogProps } from '@/components/ui/dialog';
import { FieldError, TextField } from '@/components/ui/text-field';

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
  const value = parseInput(input);
  const submitInput = () => (value === null ? setWasSubmitted(true) : onSubmit(value));
  return (
    <Dialog {...dialogProps} onConfirm={submitInput}>
      <AppText variant="label">{label}</AppText>
      <TextField
        label={label}
        autoFocus
        selectTextOnFocus
        onChangeText={setInput}
        onSubmitEditing={submitInput}
        {...inputProps}
      />
      {wasSubmitted && value === null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}
