import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { sixDigitCodeSchema } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { Button, CodeField, toast } from '../../components';
import type { SignedOutParams } from '../../navigation/types';
import { AuthFrame } from './AuthFrame';

export function CodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutParams, 'Code'>): ReactNode {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function type(digits: string): void {
    setCode(digits);
    verifyCode.reset();
  }

  function submit(complete: string): void {
    const onError = (error: Error): unknown => hasErrorCode(error, 'wrong_code') && setCode('');
    verifyCode.mutate({ email, code: complete }, { onError });
  }

  function sendAgain(): void {
    requestCode.mutate(
      { email },
      {
        onSuccess() {
          type('');
          toast.success('A new code is on its way. The old one no longer works.');
        },
        onError: toast.failure,
      },
    );
  }

  return (
    <AuthFrame
      title="Check your e-mail"
      message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
      onBack={navigation.goBack}
    >
      <CodeField
        label="Sign-in code"
        autoFocus
        value={code}
        error={verifyCode.error?.message}
        onChange={type}
        onComplete={submit}
      />
      <Button
        label="Sign in"
        loading={verifyCode.isPending}
        disabled={!sixDigitCodeSchema.safeParse(code).success}
        onPress={() => submit(code)}
      />
      <Button
        label="Send a new code"
        variant="ghost"
        size="small"
        loading={requestCode.isPending}
        onPress={sendAgain}
      />
    </AuthFrame>
  );
}
