import type { ReactNode } from 'react';
import { AssistantPanel } from './panels/AssistantPanel';
import { ClockPanel } from './panels/ClockPanel';
import { HousePanel } from './panels/HousePanel';
import { LoginsPanel } from './panels/LoginsPanel';
import { MailboxPanel } from './panels/MailboxPanel';
import { PeoplePanel } from './panels/PeoplePanel';
import { PhonePanel } from './panels/PhonePanel';
import { WeatherPanel } from './panels/WeatherPanel';
import { usePhone } from './usePhone';
import { WorkbenchContext, useConnection } from './useWorkbench';

export function Workbench(): ReactNode {
  const { state, act, busy, problem } = useConnection();
  const phone = usePhone();

  return (
    <>
      <header>
        <span className="wordmark">Roomtide</span>
        <h1>Workbench</h1>
        <p role="alert">{problem}</p>
        {state && (
          <a href={state.appUrl} target="_blank" rel="noreferrer">
            Open the app in its own tab
          </a>
        )}
      </header>
      {state && (
        <WorkbenchContext value={{ state, act, busy, phone }}>
          <main>
            <iframe
              onLoad={(event) => phone.loaded(event.currentTarget)}
              title="Roomtide on a phone"
              src={state.appUrl}
              allow="clipboard-read; clipboard-write"
            />
            <div className="panels">
              <div className="column">
                <LoginsPanel />
                <MailboxPanel />
                <ClockPanel />
                <WeatherPanel />
                <PhonePanel />
                <AssistantPanel />
                <PeoplePanel />
              </div>
              <div className="column wide">
                {state.houses.map((house) => (
                  <HousePanel key={house.serial} house={house} />
                ))}
              </div>
            </div>
          </main>
        </WorkbenchContext>
      )}
    </>
  );
}
