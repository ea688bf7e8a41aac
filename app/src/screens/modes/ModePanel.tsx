import type { Home } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { useModes } from '../../api/modes';
import { QueryView, Skeleton } from '../../components';
import { ModeBanner } from './ModeBanner';
import { QuickActionBar } from './QuickActionBar';
import { QuickActionsSheet, type SheetPage } from './QuickActionsSheet';

export function ModePanel({ home }: { home: Home }): ReactNode {
  const [page, setPage] = useState<SheetPage | null>(null);
  return (
    <QueryView query={useModes(home.id)} skeleton={<Skeleton height={132} />}>
      {(modes) => (
        <>
          <ModeBanner modes={modes} zone={home.timezone} onPress={() => setPage('overview')} />
          <QuickActionBar active={modes.active?.type ?? 'home'} onChoose={setPage} />
          {page && <QuickActionsSheet home={home} modes={modes} page={page} onPage={setPage} />}
        </>
      )}
    </QueryView>
  );
}
