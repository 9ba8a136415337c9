import { useState } from 'react';

import { MIN_FREE_BYTES } from '@services/library/LibraryService';

import type { Preview } from '../phone/Preview';

export default function PhoneControls({ device }: Pick<Preview, 'device'>) {
  const [initialFreeBytes] = useState(device.fileStore.freeBytes);

  /** System settings can only be changed with the app in the background. */
  function leaveAndReturn(changeSystemSetting?: () => void) {
    device.appLifecycle.setInForeground(false);
    changeSystemSetting?.();
    setTimeout(() => device.appLifecycle.setInForeground(true), 300);
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={({ target }) =>
            leaveAndReturn(() => {
              device.microphonePermission.hasAccess = target.checked;
            })
          }
        />
        Microphone allowed
      </label>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) =>
            leaveAndReturn(() => {
              device.fileStore.freeBytes = target.checked
                ? MIN_FREE_BYTES / 2
                : initialFreeBytes;
            })
          }
        />
        Storage almost full
      </label>
      <div className="buttons">
        <button onClick={() => device.audioSource.emitError('interrupted')}>
          Incoming call
        </button>
        <button onClick={() => leaveAndReturn()}>Leave and return</button>
      </div>
    </section>
  );
}
