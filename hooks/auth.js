import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { useSession } from '../contexts/session';

function useSessionMutation(mutationFn) {
  const { startSession } = useSession();
  return useMutation({ mutationFn, onSuccess: (reply) => startSession(reply) });
}

export function useSignIn() {
  return useSessionMutation(useServices().api.signIn);
}

export function useSignUp() {
  return useSessionMutation(useServices().api.signUp);
}

export function useSignInWithCode() {
  return useSessionMutation(useServices().api.signInWithCode);
}

export function useSignInWithLink() {
  return useSessionMutation(useServices().api.signInWithLink);
}

export function useRequestEmailLink() {
  return useMutation({ mutationFn: useServices().api.requestEmailLink });
}
