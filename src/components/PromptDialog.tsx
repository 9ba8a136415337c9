import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import Dialog from './Dialog';
import TextField from './TextField';

interface PromptDialogProps<Value> extends Pick<
  TextInputProps,
  'keyboardType' | 'placeholder'
> {
  title: string;
  label: string;
  initialText: string;
  /** Validates the typed text and converts it. */
  schema: z.ZodType<{ entry: Value }, { entry: string }>;
  /** Resolves to whether the value was stored; if not, the dialog stays open. */
  onSubmit: (value: Value) => Promise<boolean>;
  onClose: () => void;
}

export default function PromptDialog<Value>({
  title,
  initialText,
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptDialogProps<Value>) {
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { entry: initialText },
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit(async ({ entry }) => {
    if (await onSubmit(entry)) {
      onClose();
    }
  });

  return (
    <Dialog
      title={title}
      actions={[{ label: 'Save', variant: 'primary', onPress: submitForm }]}
      onCancel={onClose}
      onShow={() => setFocus('entry')}
    >
      <TextField
        control={control}
        name="entry"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
    </Dialog>
  );
}
