import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAuth } from '@/context/AuthContext';
import { requestCode, verifyCode } from '@/services/api/auth';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestCode(email) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const signIn = useAuth((state) => state.signIn);
  return useMutation({ mutationFn: async (code: string) => signIn(await verifyCode(email, code)) });
}
