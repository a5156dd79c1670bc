import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorTextKey } from '../api/api-error.ts';
import { SIGNED_OUT_ERROR, type ApiError } from '../api/send-request.ts';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: Input & DefaultValues<Input>;
  /** Untouched fields follow later changes of `defaultValues`. */
  followsDefaults?: boolean;
  /** Returns the error of a failed call. The form then shows it and keeps its values. */
  onSubmit: (values: Output) => Promise<ApiError | undefined>;
  /** Messages by problem code. */
  problemTexts?: Record<string, string>;
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  errorText: string | undefined;
}

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & Submission;

export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  followsDefaults,
  onSubmit,
  problemTexts,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const { t } = useTexts(commonTexts);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    ...(followsDefaults && { values: defaultValues, resetOptions: { keepDirtyValues: true } }),
  });
  const isPending = useRef(false);

  async function sendValues(values: Output) {
    const error = await onSubmit(values);
    // The sign-in screen answers an ended session.
    if (!error || error === SIGNED_OUT_ERROR) return;
    const fieldError = error.problem?.errors?.find(({ field }) => field in values);
    if (fieldError) form.setError(fieldError.field as Path<Input>, { type: fieldError.code }, { shouldFocus: true });
    else form.setError('root', { message: problemTexts?.[error.problem?.code ?? ''] ?? t(getErrorTextKey(error)) });
  }

  async function submitOnce() {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await form.handleSubmit(sendValues)();
    } catch (error) {
      console.error('The form submission failed', error);
      form.setError('root', { message: t('unexpected') });
    }
    isPending.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  return { ...form, submit: () => void submitOnce(), isSubmitting, errorText: errors.root?.message };
}
