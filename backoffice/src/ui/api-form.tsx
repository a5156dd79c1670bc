import { Button, Stack } from '@mui/material';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Form, useTranslate } from 'react-admin';
import { get, set, useFormContext, type FieldValues } from 'react-hook-form';
import { ApiError } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { Notice } from './notice.tsx';

/** The key of a mutation that an input runs, and that its form waits for. */
export const INPUT_MUTATION_KEY = ['form-input'];

const RESET_OPTIONS = { keepDirtyValues: true };
const STICKY_STYLE = { position: 'sticky', bottom: 0, zIndex: 2, py: 2, mt: -2, bgcolor: 'background.default' };

export interface ApiFormProps<Values, Result> {
  defaultValues?: Values;
  /** Calls the API. The contract's schema validates the values there, and each error appears at its field. */
  save: (values: Values) => Promise<Result>;
  onSaved?: (result: Result) => void;
  submitLabel: string;
  isDestructive?: boolean;
  /** Keeps the buttons of a long form in view. */
  isSticky?: boolean;
  warnWhenUnsavedChanges?: boolean;
  secondaryAction?: ReactNode;
  children?: ReactNode;
}

function FocusFirstError({ error }: { error: Error | null }): null {
  const { setFocus } = useFormContext();
  useEffect(() => {
    if (error instanceof ApiError && error.fieldErrors[0]) setFocus(error.fieldErrors[0].field);
  }, [error, setFocus]);
  return null;
}

/** A form that keeps what was typed until the server accepts it. */
export function ApiForm<Values, Result>(props: ApiFormProps<Values, Result>): ReactNode {
  const { defaultValues, save, onSaved, submitLabel, isDestructive, isSticky, secondaryAction, children } = props;
  const translate = useTranslate();
  const { explainError } = useI18n();
  const queryClient = useQueryClient();
  const mutation = useMutation({ mutationFn: save, gcTime: 0 });
  const isInputBusy = useIsMutating({ mutationKey: INPUT_MUTATION_KEY }) > 0;
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const [saveCount, setSaveCount] = useState(0);

  /** Returns the errors by field, or undefined on success. */
  async function submitValues(values: FieldValues): Promise<FieldValues | undefined> {
    try {
      setSaved({ result: await mutation.mutateAsync(values as Values) });
    } catch (error) {
      const errors = { root: { serverError: explainError(error) } };
      for (const { field, code } of error instanceof ApiError ? error.fieldErrors : []) {
        const isEmpty = (get(values, field) ?? '') === '';
        set(errors, field, translate(`field.${isEmpty ? 'required' : code}`, { _: translate('field.invalid') }));
      }
      return errors;
    }
  }

  const finishSave = useEffectEvent((result: Result) => {
    onSaved?.(result);
    void queryClient.invalidateQueries().then(() => {
      setSaved(null);
      setSaveCount(saveCount + 1);
    });
  });
  // An effect runs after the render that removes the unsaved-changes warning, so `onSaved` can navigate.
  useEffect(() => {
    if (saved) finishSave(saved.result);
  }, [saved]);

  return (
    <Form
      key={saveCount}
      disableInvalidFormNotification
      record={defaultValues ?? {}}
      resetOptions={RESET_OPTIONS}
      warnWhenUnsavedChanges={props.warnWhenUnsavedChanges && !saved}
      onSubmit={submitValues}
    >
      <FocusFirstError error={mutation.error} />
      <Stack spacing={2.5}>
        {children}
        <Stack spacing={2} sx={isSticky ? STICKY_STYLE : undefined}>
          {mutation.error && <Notice tone="error">{explainError(mutation.error)}</Notice>}
          <Stack direction="row" spacing={1} justifyContent="end" flexWrap="wrap">
            {secondaryAction}
            <Button
              type="submit"
              variant="contained"
              color={isDestructive ? 'error' : 'primary'}
              loading={mutation.isPending || isInputBusy || saved !== null}
            >
              {submitLabel}
            </Button>
          </Stack>
        </Stack>
      </Stack>
    </Form>
  );
}
