import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, MIN_TARGET_SIZE, RADIUS, SPACING, TONES } from '@utils/Theme';

import AppText from './AppText';

interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="quiet">
        {label}
      </AppText>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        keyboardAppearance="dark"
        placeholderTextColor={TONES.quiet}
        selectionColor={TONES.accent}
        style={[styles.input, fieldState.error && styles.invalid, style]}
        {...inputProps}
      />
      {fieldState.error && (
        <AppText role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.XS },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.M,
    borderRadius: RADIUS.SMALL,
    borderWidth: 1,
    borderColor: COLORS.LINE.STRONG,
    backgroundColor: COLORS.SURFACE.SUNKEN,
    color: TONES.primary,
    fontSize: 17,
  },
  invalid: { borderColor: TONES.danger },
});
