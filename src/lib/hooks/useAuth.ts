import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useOnboardingSession, useSession } from '../../context/SessionContext';
import { unwrapData } from '../api/client';
import { playSuccessHaptic } from '../haptics';
import type { SocialProvider } from '../services/socialSignIn';
import { savePendingSignIn, type PendingSignIn } from '../session/pendingSignIn';
import { toOnboardingInput, type ValidOnboardingValues } from '../utils/onboarding';
import { useLanguage } from './useLanguage';

export function useRequestCode(): UseMutationResult<PendingSignIn, Error, string> {
  const api = useApi();
  const { language } = useLanguage();
  return useMutation({
    async mutationFn(email: string) {
      await api.POST('/auth/code', { body: { email, locale: language } });
      const pendingSignIn = { email, sentAtMs: Date.now() };
      void savePendingSignIn(pendingSignIn);
      return pendingSignIn;
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(code: string) {
      await signIn(await unwrapData(api.POST('/auth/verify', { body: { email, code } })));
    },
    onSuccess: playSuccessHaptic,
  });
}

export function useSocialSignIn(): UseMutationResult<void, Error, SocialProvider> {
  const api = useApi();
  const { socialSignIn } = useServices();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(provider: SocialProvider) {
      const body = await socialSignIn.requestCredential(provider);
      if (body) await signIn(await unwrapData(api.POST('/auth/social', { body })));
    },
  });
}

/** Asks for the location permission, then creates the account whatever the answer is. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, ValidOnboardingValues> {
  const api = useApi();
  const { location } = useServices();
  const { language } = useLanguage();
  const { signIn } = useSession();
  const { token } = useOnboardingSession();
  return useMutation({
    async mutationFn(values: ValidOnboardingValues) {
      // Android would show a declined prompt again when a failed request is retried.
      if ((await location.getPermission()) === 'undetermined') await location.requestPermission();

      const user = await unwrapData(api.PUT('/me', { body: toOnboardingInput(values, language) }));
      await signIn({ token, user, suggestedDisplayName: null });
    },
    onSuccess: playSuccessHaptic,
  });
}
