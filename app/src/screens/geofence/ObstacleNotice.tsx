import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Notice, toast } from '../../components';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { usePresenceSync } from '../../presence/usePresenceSync';
import { useServices } from '../../services';
import type { Obstacle } from '../../services/geofencing';
import { ALWAYS } from './permission-story';

const PLACE = Platform.OS === 'android' ? 'Permissions, then Location,' : 'Location';

const GUIDANCE: Record<Obstacle, { title: string; message: string }> = {
  denied: {
    title: 'Background location is off',
    message: `Geofencing has to work while the app is closed. In your phone’s settings for Roomtide, open ${PLACE} and choose ${ALWAYS}.`,
  },
  approximate: {
    title: 'Precise location is off',
    message: `An approximate location cannot tell whether you are home. In your phone’s settings for Roomtide, open ${PLACE} and turn on precise location.`,
  },
  switchedOff: {
    title: 'Location is off on this phone',
    message: 'Turn it on in your phone’s settings, so that Roomtide notices when you come and go.',
  },
  accuracyOff: {
    title: 'Location Accuracy is off',
    message: 'Without Google’s Location Accuracy, this phone cannot notice when you come and go.',
  },
};

interface ObstacleNoticeProps {
  obstacle: Obstacle;
  onOpenSettings?: () => void;
}

export function ObstacleNotice({ obstacle, onOpenSettings }: ObstacleNoticeProps): ReactNode {
  const { geofencing, location } = useServices();
  const sync = usePresenceSync();
  useAnnouncement(GUIDANCE[obstacle].title);
  // That switch is not among the app's settings, but the system has a prompt for it.
  const hasPrompt = obstacle === 'accuracyOff';

  async function remedy(): Promise<void> {
    if (hasPrompt) await geofencing.requestPermission().then(() => sync.refetch());
    else await location.openSettings?.();
    onOpenSettings?.();
  }

  return (
    <Notice tone="warning" {...GUIDANCE[obstacle]}>
      <Button
        label={hasPrompt ? 'Turn it on' : 'Open settings'}
        variant="outline"
        size="small"
        onPress={() => void remedy().catch(toast.failure)}
      />
    </Notice>
  );
}
