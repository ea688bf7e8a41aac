import type { Home } from '@roomtide/core/contract';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { Button, Notice, Row } from '../../components';
import { DeleteHomeSheet } from './DeleteHomeSheet';
import { SuccessorSheet } from './SuccessorSheet';

/** A home that keeps its owner's account from being deleted, with both ways to be rid of it. */
export function OwnedHomeCard({ home }: { home: Home }): ReactNode {
  const [sheet, setSheet] = useState<'transfer' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Notice icon={House} title={home.name} message="Transfer it to a member, or delete it.">
      <Row>
        <Button
          label="Transfer"
          aria-label={`Transfer ${home.name}`}
          variant="outline"
          size="small"
          grow
          onPress={() => setSheet('transfer')}
        />
        <Button
          label="Delete"
          aria-label={`Delete ${home.name}`}
          variant="outline"
          tone="danger"
          size="small"
          grow
          onPress={() => setSheet('delete')}
        />
      </Row>
      {sheet === 'transfer' && <SuccessorSheet home={home} onClose={close} />}
      {sheet === 'delete' && <DeleteHomeSheet home={home} onClose={close} />}
    </Notice>
  );
}
