import type { Home, HomeModes, Mode, ModeType } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Sheet } from '../../components';
import { HolidayForm } from './HolidayForm';
import { MODES } from './mode-signs';
import { ModesInForce } from './ModesInForce';
import { QuickActionBar } from './QuickActionBar';
import { TimedModeForm } from './TimedModeForm';

/** A `Mode` is the holiday to change. */
export type SheetPage = ModeType | 'overview' | Mode;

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
  const inForce = <ModesInForce home={home} modes={modes} onChange={onPage} onCancelled={close} />;

  if (page === 'overview') {
    return (
      <Sheet title="Quick actions" subtitle="Switch the whole home at once." onClose={close}>
        <QuickActionBar active={modes.active?.type ?? 'home'} onChoose={onPage} />
        {inForce}
      </Sheet>
    );
  }

  if (typeof page === 'object') {
    const hint =
      page.state === 'active' ? 'Tap the day you’re back.' : 'Tap a later day to stay longer.';
    return (
      <Sheet
        title="Change holiday"
        subtitle={hint}
        icon={MODES.holiday.icon}
        tone="holiday"
        onClose={close}
      >
        <HolidayForm key={page.id} home={home} holiday={page} onStarted={close} />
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
        <TimedModeForm home={home} type={page} booked={modes.booked} onStarted={close} />
      )}
    </Sheet>
  );
}
