import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { useOpenSheets } from './Sheet';
import { Toast } from './Toast';

/** Hosts sheets, toasts and the confirm dialog. It goes below every provider that sheets use. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const covered = useOpenSheets((count) => count > 0);
  return (
    <>
      <BottomSheetModalProvider>
        {/* A phone's screen reader would otherwise wander onto the page behind a sheet. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={covered}
          importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
