import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useApi, useSessionManager } from '../contexts/SessionContext';
import { queryKeys } from '../services/api/queryKeys';

export function useIsAppleSignInAvailable() {
  const { appleSignIn } = useServices();
  const { data: isAvailable = false } = useQuery({
    queryKey: queryKeys.appleSignInAvailability,
    queryFn: () => appleSignIn.checkAvailability(),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return isAvailable;
}

/** Mails a code to an address. `onSent` receives the time from which another can be requested. */
export function useSendEmailCode(onSent) {
  const api = useApi();
  return useMutation({
    mutationFn: async (email) => (await api.POST('/auth/link/email', { body: { email } })).data,
    onSuccess: ({ resendAfterSeconds }) => onSent(Date.now() + resendAfterSeconds * 1000),
  });
}

/** Verifies `{ email, code }`. `onLinked` receives `{ isExistingAccount }`. */
export function useLinkEmail(onLinked) {
  const { linkAccount } = useSessionManager();
  return useMutation({
    mutationFn: (proof) => linkAccount('/auth/link/email/verify', proof),
    onSuccess: (link) => onLinked(link),
  });
}

/** Opens Apple's prompt. Unless the user cancels it, `onLinked` receives `{ isExistingAccount }`. */
export function useLinkApple(onLinked) {
  const { appleSignIn } = useServices();
  const { api, linkAccount } = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.POST('/auth/link/apple/nonce');
      const proof = await appleSignIn.requestCredential(data.nonce);
      if (proof) {
        onLinked(await linkAccount('/auth/link/apple', proof));
      }
    },
  });
}
