import { MAX_MESSAGE_LENGTH } from '@aste/domain/api/contact-requests';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormField, type FieldProps } from '../../forms/form-field.tsx';
import { formTexts } from '../../forms/texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { requestTexts } from './texts.ts';

/** It has no `maxLength`, which would cut pasted text silently. */
export function MessageField<Input extends FieldValues, Output>({
  minLength,
  ...props
}: FieldProps<Input, Output> & { label: string; minLength?: number }): ReactNode {
  const { t } = useTexts(requestTexts);
  const formTranslator = useTexts(formTexts);
  const message: string = useWatch({ control: props.form.control, name: props.name });
  return (
    <FormField
      {...props}
      multiline
      hint={t('messageLength', { length: message.trim().length, max: MAX_MESSAGE_LENGTH })}
      errorTexts={{
        too_small: minLength ? formTranslator.t('minLength', { length: minLength }) : t('reply'),
        too_big: formTranslator.t('maxLength', { length: MAX_MESSAGE_LENGTH }),
        default: formTranslator.t('invalidCharacter'),
      }}
    />
  );
}
