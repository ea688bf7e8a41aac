import type { Coordinates } from '@roomtide/core/contract';
import { useMutation } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Button, Notice } from '../../components';
import { useServices } from '../../services';
import { PermissionExplainer, type PermissionStory } from './PermissionExplainer';

const STORY: PermissionStory = {
  icon: MapPin,
  eyebrow: 'Location',
  title: 'Find your home',
  message: 'For the right forecast, Roomtide needs to know where your home is.',
  points: [
    {
      icon: House,
      title: 'Do this at home',
      subtitle: 'Where you are now becomes the home’s location.',
    },
    {
      icon: ShieldCheck,
      title: 'Read just once',
      subtitle: 'This does not follow you, and nothing is sent until you save.',
    },
  ],
};

export function MyLocationButton({
  onFound,
}: {
  onFound: (place: Coordinates) => void;
}): ReactNode {
  const { location } = useServices();
  const [explaining, setExplaining] = useState(false);
  const find = useMutation({
    async mutationFn({ explained }: { explained: boolean }) {
      const allowed = explained
        ? await location.requestPermission().finally(() => setExplaining(false))
        : await location.hasPermission();
      if (allowed) onFound(await location.currentPosition());
      else if (!explained) setExplaining(true);
      return { denied: explained && !allowed };
    },
  });

  return (
    <>
      <Button
        label="Use my location"
        variant="outline"
        tone="primary"
        icon={LocateFixed}
        loading={find.isPending}
        onPress={() => find.mutate({ explained: false })}
      />
      {find.data?.denied && (
        <Notice
          tone="warning"
          title="Location is off for Roomtide"
          message="Allow it in your settings, or type the coordinates."
        >
          {location.openSettings && (
            <Button
              label="Open settings"
              variant="outline"
              size="small"
              onPress={() => void location.openSettings?.()}
            />
          )}
        </Notice>
      )}
      {find.isError && (
        <Notice
          tone="danger"
          title="No position was found"
          message="Check that location is switched on and try again, or type the coordinates."
        />
      )}
      <PermissionExplainer
        {...STORY}
        open={explaining}
        asking={find.isPending}
        onContinue={() => find.mutate({ explained: true })}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
