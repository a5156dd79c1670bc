import { MAX_SAVED_SEARCHES, MAX_SEARCH_NAME_LENGTH, searchNameSchema } from '@aste/domain/api/saved-searches';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { ApiError } from '../../api/send-request.ts';
import { FormField } from '../../forms/form-field.tsx';
import { SubmitButton } from '../../forms/submit-button.tsx';
import { useApiForm } from '../../forms/use-api-form.ts';
import { useTexts } from '../../i18n/texts.ts';
import { savedSearchTexts } from './texts.ts';

const formSchema = z.object({ name: searchNameSchema });

interface SearchNameFormProps {
  name: string;
  submitLabel: string;
  onSubmit: (values: { name: string }) => Promise<ApiError | undefined>;
  /** Shown between the field and the button. */
  children?: ReactNode;
}

export function SearchNameForm({ name, submitLabel, onSubmit, children }: SearchNameFormProps): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { name },
    problemTexts: { saved_search_limit_reached: t('limitReached', { limit: MAX_SAVED_SEARCHES }) },
    onSubmit,
  });
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('name')}
        errorTexts={{ default: t('nameInvalid', { length: MAX_SEARCH_NAME_LENGTH }) }}
        isLast
      />
      {children}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
