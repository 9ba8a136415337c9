import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import AppText from '@components/AppText';
import Card from '@components/Card';
import { useAdvice } from '@components/Spectrum/useAdvice';

import Needle from './Needle';

/** Advice is spoken once it has held this long, not while the dial is turning. */
const ANNOUNCEMENT_DELAY_MS = 1000;

export default function AdviceCard() {
  const { description, headline, tone } = useAdvice();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(headline),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [headline]);

  return (
    <Card>
      <View accessible>
        <AppText variant="caption" tone="quiet" isCentered>
          {description}
        </AppText>
        <AppText
          variant="display"
          tone={tone === 'quiet' ? 'primary' : tone}
          isCentered
        >
          {headline}
        </AppText>
      </View>
      <Needle tone={tone} />
    </Card>
  );
}
