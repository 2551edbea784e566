import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useRequestCode } from '../../lib/hooks/useAuth';
import type { PendingSignIn } from '../../lib/session/pendingSignIn';
import { ErrorBanner } from '../query/ErrorBanner';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

const emailFormSchema = z.object({ email: z.string().trim().email() });

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (pendingSignIn: PendingSignIn) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const form = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  function submitEmail(): void {
    if (isPending) return;
    void form.handleSubmit(({ email }) => requestCode(email, { onSuccess: onCodeSent }))();
  }

  return (
    <>
      <TextField
        label={t('auth.signIn.emailLabel')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        // Translated here, not in the schema, because the language can change on this screen.
        error={fieldState.invalid ? t('errors.fields.email_invalid') : undefined}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitEmail}
      />
      <ErrorBanner error={error} />
      <Button
        label={error ? t('common.retry') : t('auth.signIn.requestCode')}
        isLoading={isPending}
        onPress={submitEmail}
      />
    </>
  );
}
