import { useState } from 'react';

import { Dialog } from './Dialog';
import { chooseFile } from './fileTransfer';

const SAMPLE_PHOTOS = [
  { displayText: '520', seed: 1 },
  { displayText: '498.5', seed: 2 },
  { displayText: '431', seed: 3 },
  { displayText: '356.5', seed: 4 },
  { displayText: '612', seed: 5 },
  { displayText: '287.5', seed: 6 },
];

const getPhotoUrl = (parameters) => `/scale-photo?${new URLSearchParams(parameters)}`;

/**
 * @param {object} props
 * @param {(capture: {photoUrl: string, terminatesApp: boolean}) => void} props.onCapture
 * @param {(code: string) => void} props.onFail
 * @param {() => void} props.onCancel
 * @returns {import('react').ReactNode}
 */
export const CameraDialog = ({ onCapture, onFail, onCancel }) => {
  const [terminatesApp, setTerminatesApp] = useState(false);

  const captureUrl = (photoUrl) => onCapture({ photoUrl, terminatesApp });

  const captureTypedWeight = (event) => {
    event.preventDefault();
    captureUrl(getPhotoUrl({ displayText: event.target.elements.displayText.value, seed: 1 }));
  };

  const captureFile = async () => {
    const file = await chooseFile('image/*');
    if (file) captureUrl(URL.createObjectURL(file));
  };

  return (
    <Dialog title="Camera" cancelLabel="Cancel" onCancel={onCancel}>
      <div className="sample-photos">
        {SAMPLE_PHOTOS.map((sample) => (
          <button key={sample.seed} type="button" onClick={() => captureUrl(getPhotoUrl(sample))}>
            <img src={getPhotoUrl(sample)} alt="" />
            {sample.displayText} kg
          </button>
        ))}
      </div>
      <form onSubmit={captureTypedWeight}>
        <input
          name="displayText"
          aria-label="Weight on the display"
          placeholder="Weight on the display"
          inputMode="decimal"
          autoComplete="off"
          pattern="-?\d{1,5}(\.\d{1,3})?"
          title="A number such as 412.5"
          required
        />
        <button type="submit">Take photo</button>
      </form>
      <div className="button-row">
        <button type="button" onClick={captureFile}>
          Choose a file
        </button>
        <button type="button" onClick={() => captureUrl(getPhotoUrl({ seed: 1 }))}>
          No display
        </button>
      </div>
      <h3>Camera faults</h3>
      <div className="button-row">
        <button type="button" onClick={() => onFail('empty_photo')}>
          Empty photo
        </button>
        <button type="button" onClick={() => onFail('camera_denied')}>
          Access denied
        </button>
      </div>
      <label htmlFor="terminates-app">
        <input
          id="terminates-app"
          type="checkbox"
          checked={terminatesApp}
          onChange={(event) => setTerminatesApp(event.target.checked)}
        />
        Terminate the app behind the camera
      </label>
    </Dialog>
  );
};
