import AppText from '@components/AppText';
import Card from '@components/Card';
import NumberedStep from '@components/NumberedStep';
import Screen from '@components/Screen';
import ScrollContent from '@components/ScrollContent';
import SectionHeading from '@components/SectionHeading';

const STEPS = [
  {
    title: 'Pick a broadcast',
    text: 'Take the time (UTC) and frequency from the station’s schedule. Low frequencies carry best at night, high ones by day.',
  },
  {
    title: 'Set the radio',
    text: 'Choose USB and tune 1.9 kHz below the listed frequency: for 7880 kHz, dial 7878.1. Turn off noise reduction and notch filters.',
  },
  {
    title: 'Place the phone',
    text: 'Wedge it a hand’s width from the speaker, at talking volume. Tap the spectrum and turn the dial until it says On frequency.',
  },
  {
    title: 'Press Start',
    text: 'Auto waits for the start tone, then straightens and saves the chart. Manual draws at once, and you stop and save. A chart takes about ten minutes: keep Offing on screen.',
  },
];

const REMEDIES = [
  {
    title: 'Leaning, or split down the page',
    text: 'Open Adjust and tap Straighten, or drag the chart sideways.',
  },
  {
    title: 'White on black',
    text: 'The radio is on LSB. Switch to USB, and use Invert on this chart.',
  },
  {
    title: 'Speckled',
    text: 'Try another of the station’s frequencies, and switch off the inverter, fridge and LED lights.',
  },
  {
    title: 'Smeared, or doubled lines',
    text: 'Move the phone closer to the speaker and keep it still.',
  },
];

export default function GuideScreen() {
  return (
    <Screen title="How to receive a fax">
      <ScrollContent>
        {STEPS.map(({ title, text }, index) => (
          <Card key={title}>
            <NumberedStep stepNumber={index + 1}>
              <AppText variant="heading">{title}</AppText>
              <AppText tone="quiet">{text}</AppText>
            </NumberedStep>
          </Card>
        ))}
        <SectionHeading title="If the chart looks wrong" />
        {REMEDIES.map(({ title, text }) => (
          <Card key={title}>
            <AppText variant="heading">{title}</AppText>
            <AppText tone="quiet">{text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
