import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Notice } from '../../components';
import { useAnnouncement } from '../../components/base/useAnnouncement';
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
};

interface ObstacleNoticeProps {
  obstacle: Obstacle;
  onOpenSettings?: () => void;
}

export function ObstacleNotice({ obstacle, onOpenSettings }: ObstacleNoticeProps): ReactNode {
  const { location } = useServices();
  useAnnouncement(GUIDANCE[obstacle].title);
  return (
    <Notice tone="warning" {...GUIDANCE[obstacle]}>
      <Button
        label="Open settings"
        variant="outline"
        size="small"
        onPress={() => void location.openSettings?.().then(onOpenSettings)}
      />
    </Notice>
  );
}
