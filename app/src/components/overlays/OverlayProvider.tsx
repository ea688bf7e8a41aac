import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Hosts sheets, toasts and the confirm dialog. It goes below every provider that sheets use. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
