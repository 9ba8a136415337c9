import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { Preview } from '../phone/Preview';
import NotificationPanel from './NotificationPanel';
import PhoneControls from './PhoneControls';
import RadioControls from './RadioControls';

function Page() {
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => {
    window.addEventListener('preview', ({ detail }) => setPreview(detail));
  }, []);

  return (
    <main>
      <iframe title="Phone" src="phone.html" allow="microphone" />
      <aside>
        <h1>Offing preview</h1>
        <p>
          Press <strong>Start</strong> in the phone. The sample broadcast plays
          from its start tone, and the chart is saved to History.
        </p>
        {preview && (
          <>
            <RadioControls radio={preview.radio} />
            <PhoneControls device={preview.device} />
          </>
        )}
      </aside>
      {preview && (
        <aside>
          <NotificationPanel device={preview.device} />
        </aside>
      )}
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Page />);
