import { useState } from 'react';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demoLogins.mjs';
import { setAirplaneMode, useAirplaneMode } from '../standIns/airplaneMode';

const LOGIN_ROWS = [
  ...Object.values(DEMO_LOGINS).map(({ label, email }) => ({ label, value: email })),
  { label: 'Password for all', value: DEMO_PASSWORD },
];

/**
 * What stands beside the phone: the airplane-mode switch, the demo logins and links.
 * @param {{inboxUrl?: string}} props
 * @returns {import('react').ReactNode}
 */
export const ControlPanel = ({ inboxUrl }) => {
  const isAirplaneModeOn = useAirplaneMode();
  const [copiedValue, setCopiedValue] = useState(null);

  const copyValue = async (value) => {
    await navigator.clipboard.writeText(value);
    setCopiedValue(value);
  };

  return (
    <aside>
      <header>
        <h1>Kantari</h1>
        <p>
          The phone app, against your development server. The browser stands in for the camera,
          files and share sheet.
        </p>
      </header>

      <section>
        <label className="panel-row" htmlFor="airplane-mode">
          <span>
            Airplane mode
            <small>
              {isAirplaneModeOn ? 'No request reaches the server' : 'The phone is online'}
            </small>
          </span>
          <input
            id="airplane-mode"
            type="checkbox"
            role="switch"
            checked={isAirplaneModeOn}
            onChange={(event) => setAirplaneMode(event.target.checked)}
          />
        </label>
      </section>

      <section>
        <h2>Demo logins</h2>
        {LOGIN_ROWS.map(({ label, value }) => (
          <button key={value} type="button" className="panel-row" onClick={() => copyValue(value)}>
            <span>
              <small>{label}</small>
              {value}
            </span>
            <small>{value === copiedValue ? 'Copied' : 'Copy'}</small>
          </button>
        ))}
      </section>

      <nav>
        {inboxUrl && (
          <a href={inboxUrl} target="_blank" rel="noreferrer">
            Open the mail inbox
          </a>
        )}
        <a href="/app.html">Open the app alone</a>
      </nav>
    </aside>
  );
};
