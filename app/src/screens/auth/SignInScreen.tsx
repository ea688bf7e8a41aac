import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { routes } from '@roomtide/core/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestCode } from '../../api/auth';
import { showRefusal } from '../../api/form-errors';
import { Button, FieldError, FormTextField, Text } from '../../components';
import type { SignedOutParams } from '../../navigation/types';
import { AuthFrame } from './AuthFrame';
import { PrivacyLink } from './PrivacyLink';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignIn'>): ReactNode {
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(routes.requestCode.body),
    defaultValues: { email: '' },
  });
  const submit = form.handleSubmit((address) =>
    requestCode.mutate(address, {
      onSuccess: () => navigation.navigate('Code', address),
      onError: (error) => showRefusal(form, error),
    }),
  );

  return (
    <AuthFrame
      title="Welcome home"
      message="Sign in with your e-mail address. We’ll send you a code, so there’s no password."
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail address"
        icon={Mail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode.isPending || submit()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Send code" loading={requestCode.isPending} onPress={submit} />
      <Text variant="caption" tone="muted" align="center">
        New to Roomtide? The same code creates your account.
      </Text>
      <PrivacyLink />
    </AuthFrame>
  );
}
