import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useRequestCode } from '../../lib/hooks/useAuth';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import type { PendingSignIn } from '../../lib/session/pendingSignIn';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (pendingSignIn: PendingSignIn) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const schema = z.object({
    email: z.string().trim().email(t('errors.fields.email_invalid')),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { email: defaultEmail },
  });

  function submitEmail(): void {
    if (isPending) return;
    void form.handleSubmit(({ email }) => requestCode(email, { onSuccess: onCodeSent }))();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.signIn.emailLabel')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={error ? t('common.retry') : t('auth.signIn.requestCode')}
        isLoading={isPending}
        onPress={submitEmail}
      />
    </>
  );
}
