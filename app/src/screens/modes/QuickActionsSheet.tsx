import type { Home, HomeModes, ModeType } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Sheet } from '../../components';
import { HolidayForm } from './HolidayForm';
import { MODES } from './mode-signs';
import { ModesInForce } from './ModesInForce';
import { QuickActionBar } from './QuickActionBar';
import { TimedModeForm } from './TimedModeForm';

export type SheetPage = ModeType | 'overview';

interface QuickActionsSheetProps {
  home: Home;
  modes: HomeModes;
  page: SheetPage;
  /** Null closes the sheet. */
  onPage: (page: SheetPage | null) => void;
}

export function QuickActionsSheet({
  home,
  modes,
  page,
  onPage,
}: QuickActionsSheetProps): ReactNode {
  const close = (): void => onPage(null);
  const inForce = <ModesInForce home={home} modes={modes} onCancelled={close} />;

  if (page === 'overview') {
    return (
      <Sheet title="Quick actions" subtitle="Switch the whole home at once." onClose={close}>
        <QuickActionBar active={modes.active?.type ?? 'home'} onChoose={onPage} />
        {inForce}
      </Sheet>
    );
  }

  const { label, effect, icon } = MODES[page];
  return (
    <Sheet title={label} subtitle={effect} icon={icon} tone={page} onClose={close}>
      {inForce}
      {page === 'holiday' ? (
        <HolidayForm home={home} onStarted={close} />
      ) : (
        <TimedModeForm home={home} type={page} onStarted={close} />
      )}
    </Sheet>
  );
}
