import type { ReactNode } from 'react';
import { Copyable, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

export function MailboxPanel(): ReactNode {
  const { mails } = useWorkbench().state;
  return (
    <Panel title="Mailbox">
      <div className="mails">
        {mails.length === 0 && <small>Enter any address in the app. Its code arrives here.</small>}
        {mails.map(({ id, to, subject, text, code }) => (
          <div key={id} className="mail">
            <details>
              <summary>
                <strong>{subject}</strong>
                <small>To {to}</small>
              </summary>
              <p>{text}</p>
            </details>
            {code && <Copyable label="Code" value={code} />}
          </div>
        ))}
      </div>
    </Panel>
  );
}
