import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DEMO_STAFF_PIN } from '../demoStaffPin';
import { createCameraControls } from './cameraControls';
import { createClockControls } from './clockControls';
import { createFeedControls, createResetControls } from './feedControls';
import { createLocationControls } from './locationControls';
import { createNotificationControls } from './notificationControls';

/**
 * A control is `{label, run}`: a button, or with `inputType` and `value` an input, or with
 * `options` (`{label, value}`) a menu. `run` receives the chosen value.
 */
function Control({ control: { label, inputType, value, options }, onRun }) {
  const onChange = event => event.target.value && onRun(event.target.value);

  if (inputType) {
    return <input aria-label={label} type={inputType} defaultValue={value} onChange={onChange} />;
  }
  if (options) {
    return (
      <select aria-label={label} value="" onChange={onChange}>
        <option value="">{label}</option>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    );
  }
  return <button onClick={() => onRun()}>{label}</button>;
}

function ControlPanel({ sections }) {
  const [status, setStatus] = useState(`The sample's staff PIN is ${DEMO_STAFF_PIN}.`);

  async function runControl(control, value) {
    try {
      await control.run(value);
      setStatus(`Done: ${control.label}`);
    } catch (error) {
      setStatus(error.message);
    }
  }

  return (
    <>
      <h1>Stagehop preview</h1>
      <p role="status">{status}</p>
      {Object.entries(sections).map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map(control => (
            <Control
              key={control.label}
              control={control}
              onRun={value => runControl(control, value)}
            />
          ))}
        </section>
      ))}
    </>
  );
}

export function renderControlPanel(element, services) {
  const sections = {
    'Network and feed': createFeedControls(services),
    'Clock (Warsaw)': createClockControls(services),
    Camera: createCameraControls(services),
    Location: createLocationControls(services),
    Notifications: createNotificationControls(services),
    App: createResetControls(services),
  };
  createRoot(element).render(<ControlPanel sections={sections} />);
}
