import type { Home, VoiceStatus } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useVoice } from '../../api/voice';
import {
  Avatar,
  BackHeader,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
} from '../../components';
import { formatAge } from '../../format';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../store/useNow';
import { withHome } from '../no-home/withHome';
import { LinkedCard, UnlinkedCard } from './LinkCards';
import { ThingsToSay } from './ThingsToSay';

export const VoiceScreen = withHome(function Voice({
  home,
}: ScreenProps<'Voice'> & { home: Home }): ReactNode {
  const voice = useVoice(home.id);
  return (
    <Screen
      header={<BackHeader eyebrow={home.name} title="Voice assistant" />}
      onRefresh={voice.refetch}
    >
      <QueryView query={voice}>{(status) => <VoiceLinks home={home} status={status} />}</QueryView>
    </Screen>
  );
});

function VoiceLinks({ home, status }: { home: Home; status: VoiceStatus }): ReactNode {
  const { assistant, mine, others } = status;
  const now = useNow();
  return (
    <>
      {mine ? (
        <LinkedCard home={home} name={assistant?.name ?? 'Your assistant'} />
      ) : (
        <UnlinkedCard home={home} status={status} />
      )}
      {others.length > 0 && (
        <Section title="In your household">
          <ListGroup>
            {others.map(({ userId, displayName, linkedAt }) => (
              <ListRow
                key={userId}
                left={<Avatar name={displayName} size={36} />}
                title={displayName}
                subtitle={`Linked their assistant ${formatAge(linkedAt, now)}`}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {assistant && <ThingsToSay home={home} />}
    </>
  );
}
