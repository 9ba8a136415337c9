import { useState } from 'react';

import { createFileProgram, type Program } from '../phone/Programs';
import type { Radio } from '../phone/Radio';

type Source = 'Sample' | 'WAV file' | 'Microphone';

const SLIDERS = [
  { name: 'speed', label: 'Speed after Start', unit: '×', min: 1, max: 40 },
  { name: 'snrDb', label: 'Signal to noise', unit: ' dB', min: -5, max: 40 },
  {
    name: 'offsetHz',
    label: 'Mistuning',
    unit: ' Hz',
    min: -700,
    max: 700,
    step: 10,
  },
  {
    name: 'echoPercent',
    label: 'Cabin echo',
    unit: '%',
    min: 0,
    max: 90,
    step: 5,
  },
] as const;

export default function RadioControls({ radio }: { radio: Radio }) {
  const [source, setSource] = useState<Source>('Sample');
  const [settings, setSettings] = useState(radio.settings);
  const [errorMessage, setErrorMessage] = useState('');

  async function selectSource(
    name: Source,
    input: Promise<Program> | Program | 'microphone',
  ) {
    try {
      await radio.selectInput(await input);
      setSource(name);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(`${name}: ${error}`);
    }
  }

  return (
    <section>
      <h2>Radio</h2>
      <div className="buttons">
        <button
          aria-pressed={source === 'Sample'}
          onClick={() => selectSource('Sample', radio.sampleProgram)}
        >
          Sample
        </button>
        <label className="button" aria-current={source === 'WAV file'}>
          WAV file
          <input
            type="file"
            accept=".wav,audio/wav"
            onChange={({ target: { files } }) =>
              files?.[0] &&
              selectSource('WAV file', createFileProgram(files[0]))
            }
          />
        </label>
        <button
          aria-pressed={source === 'Microphone'}
          onClick={() => selectSource('Microphone', 'microphone')}
        >
          Microphone
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {SLIDERS.map(({ name, label, unit, ...range }) => (
        <label key={name} className="slider">
          {label}
          <span>
            {settings[name]}
            {unit}
          </span>
          <input
            type="range"
            value={settings[name]}
            disabled={
              name === 'speed' ? source === 'Microphone' : source !== 'Sample'
            }
            onChange={({ target }) => {
              radio.updateSettings({ [name]: target.valueAsNumber });
              setSettings(radio.settings);
            }}
            {...range}
          />
        </label>
      ))}
      <button
        disabled={source === 'Microphone'}
        onClick={() => radio.restartProgram()}
      >
        Play from the beginning
      </button>
    </section>
  );
}
