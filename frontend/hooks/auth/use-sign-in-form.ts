import { requestCodeContract } from '@quadhop/domain/auth/contracts';
import { emailAddressSchema } from '@quadhop/domain/auth/email-address';
import { useState } from 'react';

import { useAction } from '../use-action';
import { useServices } from '../use-services';

export interface SignInForm {
  emailText: string;
  setEmailText(text: string): void;
  errorMessage: string | null;
  isPending: boolean;
  submit(): Promise<void>;
}

export function useSignInForm(onCodeSent: (email: string) => void): SignInForm {
  const { functions } = useServices();
  const [emailText, setEmailText] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const request = useAction((email: string) => functions.call(requestCodeContract, { email }));

  return {
    emailText,
    setEmailText(text) {
      setEmailText(text);
      setValidationMessage(null);
      request.clearError();
    },
    errorMessage: validationMessage ?? request.errorMessage,
    isPending: request.isPending,
    async submit() {
      const email = emailAddressSchema.safeParse(emailText);
      setValidationMessage(email.error?.issues[0]?.message ?? null);
      if (email.success && (await request.run(email.data))) onCodeSent(email.data);
    },
  };
}
