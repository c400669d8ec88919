import { displayNameSchema, type Role } from '@quadhop/domain/accounts/user';
import { completeOnboardingContract } from '@quadhop/domain/auth/contracts';
import type { RequestInput } from '@quadhop/domain/contract';
import { useState } from 'react';

import { useAction } from '../use-action';
import { useServices } from '../use-services';

export interface OnboardingForm {
  nameText: string;
  setNameText(text: string): void;
  nameError: string | null;
  role: Role | null;
  setRole(role: Role): void;
  roleError: string | null;
  submitError: string | null;
  isPending: boolean;
  submit(): void;
  signOut(): void;
}

export function useOnboardingForm(onInvalid: () => void): OnboardingForm {
  const { auth, functions } = useServices();
  const [nameText, setNameText] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const save = useAction((request: RequestInput<typeof completeOnboardingContract>) =>
    functions.call(completeOnboardingContract, request),
  );
  const displayName = displayNameSchema.safeParse(nameText);

  return {
    nameText,
    setNameText,
    nameError: hasSubmitted ? (displayName.error?.issues[0]?.message ?? null) : null,
    role,
    setRole,
    roleError: hasSubmitted && !role ? 'Choose the one that fits best.' : null,
    submitError: save.errorMessage,
    isPending: save.isPending,
    submit() {
      setHasSubmitted(true);
      if (displayName.success && role) void save.run({ displayName: displayName.data, role });
      else onInvalid();
    },
    signOut: () => void auth.signOut(),
  };
}
