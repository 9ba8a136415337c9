import { launchServices, relaunchServices } from '../../test/Launch';

const CHANGES = {
  sampleRate: 22050,
  autoSave: false,
  defaultThreshold: 200,
  toneSensitivity: 'high',
  keepAwake: false,
  mode: 'manual',
  listedFrequencyKhz: 7880,
  clockErrorPpm: -12.5,
};

test('a fresh install has the documented defaults', async () => {
  const { settings } = await launchServices();

  expect(settings.state).toMatchObject({
    sampleRate: 11025,
    autoSave: true,
    defaultThreshold: 128,
    toneSensitivity: 'normal',
    keepAwake: true,
  });
});

test('every setting survives a restart', async () => {
  const { settings, device } = await launchServices();
  await settings.updateSettings(CHANGES);

  expect((await relaunchServices(device)).settings.state).toEqual(CHANGES);
});

test.each(['{', '999', '"200"', 'null'])(
  'the damaged value %s falls back to its default alone',
  async damagedValue => {
    const { settings, device } = await launchServices();
    await settings.updateSettings(CHANGES);
    await device.keyValueStore.setItem(
      'settings.defaultThreshold',
      damagedValue,
    );

    expect((await relaunchServices(device)).settings.state).toEqual({
      ...CHANGES,
      defaultThreshold: 128,
    });
  },
);
