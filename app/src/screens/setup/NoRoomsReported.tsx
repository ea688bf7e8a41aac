import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components';

export function NoRoomsReported(): ReactNode {
  return (
    <EmptyState
      icon={Router}
      title="No rooms reported yet"
      message="Plug the base station in and connect it to the internet. Its rooms will appear here by themselves."
    />
  );
}
