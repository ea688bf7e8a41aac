import type { ReactNode } from 'react';
import { Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

export function LoginsPanel(): ReactNode {
  const { state, act, phone } = useWorkbench();

  async function signIn(email: string): Promise<void> {
    const session = await act('signIn', { email });
    if (session) phone.signIn(session);
  }

  return (
    <Panel title="Test logins">
      {state.logins.map(({ email, name, role }, index) => (
        <div key={email} className="row spread">
          <div>
            <strong>{name}</strong> <span className="badge">{role}</span>
            <small>{email}</small>
          </div>
          <button
            className={index === 0 ? 'primary' : undefined}
            aria-label={`Sign in as ${name}`}
            disabled={!phone.ready}
            onClick={() => signIn(email)}
          >
            Sign in
          </button>
        </div>
      ))}
    </Panel>
  );
}
