import { useState, type ReactNode } from 'react';
import { Fault, Panel } from '../controls';
import { useWorkbench } from '../useWorkbench';

export function AssistantPanel(): ReactNode {
  const { state, act, busy } = useWorkbench();
  const [text, setText] = useState('Set the kitchen to 22');
  const [reply, setReply] = useState<string>();
  return (
    <Panel title="Voice assistant">
      <form className="row fill" action={async () => setReply(await act('speak', { text }))}>
        <input
          aria-label="Command"
          required
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button className="primary" disabled={busy}>
          Say
        </button>
      </form>
      <p role="status">
        {reply ?? <small>Link it first: in the app, More, then Voice assistant.</small>}
      </p>
      <div className="row">
        <Fault
          label="Take the assistant down"
          on={state.assistantDown}
          onChange={(down) => act('takeAssistantDown', { down })}
        />
      </div>
    </Panel>
  );
}
