import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** What must all hold for the app to be online. */
interface Link {
  network: boolean;
  socket: boolean;
  /** The server answers requests, which an open socket does not prove. */
  answers: boolean;
}

export const WHOLE_LINK: Link = { network: true, socket: true, answers: true };

export const useLink = create<Link>(() => WHOLE_LINK);

export function setLink(change: Partial<Link>): void {
  useLink.setState(change);
  onlineManager.setOnline(Object.values(useLink.getState()).every(Boolean));
}
