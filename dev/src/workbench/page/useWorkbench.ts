import { createContext, useContext, useEffect, useState } from 'react';
import type { ActionInput, ActionName, ActionResult } from '../actions';
import type { WorkbenchState } from '../state';
import type { Phone } from './usePhone';

const REFRESH_MS = 1000;

/** Resolves to undefined where the action failed; the page shows why. */
type Act = <Name extends ActionName>(
  name: Name,
  input: ActionInput<Name>,
) => Promise<ActionResult<Name> | undefined>;

interface Connection {
  state: WorkbenchState | null;
  act: Act;
  busy: boolean;
  problem: string | null;
}

interface WorkbenchTools extends Omit<Connection, 'state' | 'problem'> {
  state: WorkbenchState;
  phone: Phone;
}

export const WorkbenchContext = createContext<WorkbenchTools | null>(null);

export function useWorkbench(): WorkbenchTools {
  const tools = useContext(WorkbenchContext);
  if (!tools) throw new Error('A panel belongs inside the workbench');
  return tools;
}

export function useConnection(): Connection {
  const [state, setState] = useState<WorkbenchState | null>(null);
  const [running, setRunning] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [lost, setLost] = useState(false);

  async function refresh(): Promise<void> {
    try {
      setState(await (await fetch('/state')).json());
      setLost(false);
    } catch {
      setLost(true);
    }
  }

  useEffect(() => {
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  const act: Act = async (name, input) => {
    setRunning((count) => count + 1);
    try {
      const response = await fetch(`/actions/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(input),
      });
      const { result, message = null } = await response.json();
      setRefusal(message);
      return result;
    } catch (error) {
      setRefusal(String(error));
    } finally {
      await refresh();
      setRunning((count) => count - 1);
    }
  };

  const problem = lost ? 'Not connected. Is “npm run dev” still running?' : refusal;
  return { state, act, busy: running > 0, problem };
}
