import { useEffect, useState, type ReactElement } from 'react';
import { getSimulatorState, updateSimulatorState } from '../simulator';

const HOUR_MS = 3_600_000;
const STEPS_MS = { '+1 h': HOUR_MS, '+1 day': 24 * HOUR_MS, '+7 days': 7 * 24 * HOUR_MS };

/** Moves the server's clock and the phone's together. */
export function ClockSection(): ReactElement {
  const [offsetMs, setOffsetMs] = useState(getSimulatorState().clockOffsetMs);

  useEffect(() => {
    const request = {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ offsetMs }),
    };
    void fetch('/control/clock', request).then(() =>
      updateSimulatorState({ clockOffsetMs: offsetMs }),
    );
  }, [offsetMs]);

  return (
    <section>
      <h2>Clock</h2>
      <p>
        {new Date(Date.now() + offsetMs).toLocaleString('en-GB', {
          dateStyle: 'full',
          timeStyle: 'short',
        })}
      </p>
      <div className="buttons">
        {Object.entries(STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => setOffsetMs(offsetMs + stepMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => setOffsetMs(0)}>Reset</button>
      </div>
    </section>
  );
}
