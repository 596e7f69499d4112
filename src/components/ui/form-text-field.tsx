import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';

import { useTranslation } from '@/hooks/use-translation';
import { countCharacters } from '@/lib/count-characters';

import { TextField } from './text-field';

interface FormTextFieldProps<Values extends Record<string, string>> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  characterLimit: number;
  /** Makes the field required. */
  requiredMessage?: string;
}

/** A TextField of a react-hook-form form. Like the server, it validates the trimmed text. */
export function FormTextField<Values extends Record<string, string>>({
  control,
  name,
  requiredMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateText(text: string): string | true {
    const characterCount = countCharacters(text.trim());
    if (characterCount === 0) return requiredMessage ?? true;
    return (
      characterCount <= fieldProps.characterLimit || t('common.tooLong', { limit: fieldProps.characterLimit })
    );
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
