import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { SignedOutParams } from '../navigation/types';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { usePreferences } from '../store/preferences';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutStack(): ReactNode {
  const onboarded = usePreferences((state) => state.onboarded);
  if (!onboarded) return <OnboardingScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
