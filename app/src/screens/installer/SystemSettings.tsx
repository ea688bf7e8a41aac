import { INSTALLER_IDLE_MINUTES, systemModeSchema, type SystemMode } from '@roomtide/core/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { Card, Chips, ListGroup, ListRow, Notice, Text } from '../../components';
import { SEASONS } from '../../format';
import type { PartProps } from './InstallationPanel';
import { ChangeoverSheet } from './sheets/ChangeoverSheet';
import { ChangePinSheet } from './sheets/ChangePinSheet';

const OPTIONS = systemModeSchema.options.map((value) => ({ value, ...SEASONS[value] }));

export function SystemSettings({ installation, onActivity }: PartProps): ReactNode {
  const { homeId, systemMode, isOwner } = installation;
  const [sheet, setSheet] = useState<SystemMode | 'pin'>();
  const close = (): void => setSheet(undefined);

  function open(next: SystemMode | 'pin'): void {
    if (next !== systemMode) setSheet(next);
    onActivity();
  }

  return (
    <>
      <Card>
        <Text variant="heading">Changeover</Text>
        <Text variant="small" tone="muted">
          The whole home either heats or cools. Set this to what the boiler or heat pump supplies.
        </Text>
        <Chips
          label="Changeover"
          tone={systemMode}
          options={OPTIONS}
          value={systemMode}
          onChange={open}
        />
      </Card>
      {isOwner && (
        <ListGroup>
          <ListRow icon={KeyRound} title="Change the PIN" onPress={() => open('pin')} />
        </ListGroup>
      )}
      <Notice
        tone="muted"
        message={`Every change is logged in ${isOwner ? 'your' : 'the owner’s'} inbox. Installer mode closes after ${INSTALLER_IDLE_MINUTES} idle minutes.`}
      />
      {sheet === 'pin' ? (
        <ChangePinSheet homeId={homeId} onClose={close} />
      ) : (
        sheet && <ChangeoverSheet installation={installation} to={sheet} onClose={close} />
      )}
    </>
  );
}
