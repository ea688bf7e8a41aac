import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, toast } from '../../components';
import { useServices } from '../../services';

/** The server leads on to the operator's policy, so that moving it takes no new app. */
export function PrivacyLink(): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Button
      label="Privacy policy"
      variant="ghost"
      size="small"
      onPress={() => void Linking.openURL(`${apiUrl}/privacy`).catch(toast.failure)}
    />
  );
}
