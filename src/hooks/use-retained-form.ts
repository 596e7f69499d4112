import { useEffect } from 'react';
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';

type TextValues = Record<string, string>;

const useRetainedValueStore = create<Record<string, TextValues | undefined>>(() => ({}));

/** A form whose text outlives its sheet until `discardValues`, so that dismissing the sheet loses nothing. */
export function useRetainedForm<Values extends TextValues>(
  key: string,
  initialValues: Values,
): UseFormReturn<Values> & { discardValues: () => void } {
  const retainedValues = useRetainedValueStore((valuesByKey) => valuesByKey[key]);
  const form = useForm<Values>({ defaultValues: (retainedValues ?? initialValues) as DefaultValues<Values> });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') useRetainedValueStore.setState({ [key]: { ...values } });
        },
      }),
    [key, subscribe],
  );

  return { ...form, discardValues: () => useRetainedValueStore.setState({ [key]: undefined }) };
}
