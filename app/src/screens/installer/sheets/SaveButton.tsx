import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useOnline } from '../../../api/useOnline';
import { Button, Notice } from '../../../components';

interface SaveButtonProps extends ComponentProps<typeof Button> {
  action: Pick<UseMutationResult, 'error' | 'isPending'>;
}

/** A sheet's last row, with the reason above it if saving failed. */
export function SaveButton({ action, disabled, ...button }: SaveButtonProps): ReactNode {
  const online = useOnline();
  return (
    <>
      {action.error && <Notice tone="danger" message={action.error.message} />}
      <Button disabled={disabled || !online} loading={action.isPending} {...button} />
    </>
  );
}
