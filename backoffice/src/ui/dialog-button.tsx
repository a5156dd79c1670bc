import { Button, Dialog, DialogContent, Stack, Typography, type ButtonProps } from '@mui/material';
import { useId, useRef, useState, type ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm, type ApiFormProps } from './api-form.tsx';
import { Hint } from './hint.tsx';

interface DialogButtonProps<Values, Result> extends Omit<ApiFormProps<Values, Result>, 'submitLabel'> {
  label: string;
  description?: string;
  submitLabel?: string;
  button?: Pick<ButtonProps, 'variant' | 'size' | 'startIcon'>;
}

/** A button that opens a form in a dialog. Without children, the dialog asks for a confirmation. */
export function DialogButton<Values, Result>({
  label,
  description,
  submitLabel = label,
  button,
  onSaved,
  ...formProps
}: DialogButtonProps<Values, Result>): ReactNode {
  const { translate } = useI18n();
  const titleId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const hasInput = useRef(false);

  function closeDialog(): void {
    hasInput.current = false;
    setIsOpen(false);
  }

  function dismissDialog(): void {
    if (!hasInput.current || window.confirm(translate('common.discardChanges'))) closeDialog();
  }

  function finishSave(result: Result): void {
    closeDialog();
    onSaved?.(result);
  }

  return (
    <>
      <Button {...button} color={formProps.isDestructive ? 'error' : 'primary'} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} aria-labelledby={titleId} onClose={dismissDialog} onInput={() => (hasInput.current = true)}>
        <DialogContent sx={{ p: 3 }}>
          <Stack spacing={1} mb={3}>
            <Typography id={titleId} variant="h2">
              {label}
            </Typography>
            {description && <Hint>{description}</Hint>}
          </Stack>
          <ApiForm
            {...formProps}
            submitLabel={submitLabel}
            onSaved={finishSave}
            secondaryAction={<Button onClick={closeDialog}>{translate('common.cancel')}</Button>}
          />
        </DialogContent>
      </Dialog>
    </>
  );
}
