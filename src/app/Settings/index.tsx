import type { ScreenProps } from '@appTypes/Navigation';
import AppText from '@components/AppText';
import Button from '@components/Button';
import Card from '@components/Card';
import { useServices } from '@components/hooks/useServices';
import { useSettingsEditor } from '@components/hooks/useSettingsEditor';
import { useStore } from '@components/hooks/useStore';
import Screen from '@components/Screen';
import ScrollContent from '@components/ScrollContent';
import SectionHeading from '@components/SectionHeading';
import SegmentedControl from '@components/SegmentedControl';
import ThresholdSlider from '@components/ThresholdSlider';
import { SAMPLE_RATES_HZ } from '@services/SettingsService';

import { version } from '../../../package.json';
import SettingText from './SettingText';
import StorageCard from './StorageCard';
import ToggleCard from './ToggleCard';

const SENSITIVITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
] as const;

const SAMPLE_RATE_OPTIONS = SAMPLE_RATES_HZ.map(value => ({
  value,
  label: String(value),
}));

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const settings = useStore(useServices().settings);
  const editSettings = useSettingsEditor();

  return (
    <Screen title="Settings">
      <ScrollContent>
        <SectionHeading title="Receiving" />
        <ToggleCard
          title="Auto save"
          description="In Auto mode, each finished chart goes to History by itself."
          isOn={settings.autoSave}
          onChange={autoSave => editSettings({ autoSave })}
        />
        <ToggleCard
          title="Keep screen awake"
          description="While listening and receiving. A locked phone misses the chart."
          isOn={settings.keepAwake}
          onChange={keepAwake => editSettings({ keepAwake })}
        />
        <Card>
          <SettingText
            title="Start tone sensitivity"
            description="How long the tone must last to begin a chart: 5 s on Low, 3 s on Normal, 2 s on High."
          />
          <SegmentedControl
            label="Start tone sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={settings.toneSensitivity}
            onChange={toneSensitivity => editSettings({ toneSensitivity })}
          />
        </Card>
        <Card>
          <SettingText
            title="Audio sample rate"
            description="In Hz, from the next Start. 11025 holds all of a fax; higher rates use more battery."
          />
          <SegmentedControl
            label="Audio sample rate"
            options={SAMPLE_RATE_OPTIONS}
            value={settings.sampleRate}
            onChange={sampleRate => editSettings({ sampleRate })}
          />
        </Card>

        <SectionHeading title="Charts" />
        <Card>
          <SettingText
            title="Default B/W threshold"
            description="For new charts. With B/W on, anything darker than this turns black."
          />
          <ThresholdSlider
            threshold={settings.defaultThreshold}
            onCommit={defaultThreshold => editSettings({ defaultThreshold })}
          />
        </Card>
        <StorageCard />

        <Button
          label="How to receive a fax"
          variant="link"
          onPress={() => navigation.navigate('Guide')}
        />
        <AppText variant="caption" tone="quiet" isCentered>
          Offing {version} · Weather fax decoder
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
