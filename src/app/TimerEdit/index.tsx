import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@appTypes/Navigation';
import Button from '@components/Button';
import Card from '@components/Card';
import { useServices } from '@components/hooks/useServices';
import Screen from '@components/Screen';
import ScrollContent from '@components/ScrollContent';
import TextField from '@components/TextField';
import { showToast } from '@components/Toasts';
import {
  createDraftTimer,
  LEAD_MINUTES_RANGE,
} from '@services/timers/TimerRecord';

import Footer from '@components/Footer';
import { useTimerSaver } from '@components/hooks/useTimerSaver';
import ActionCard from './ActionCard';
import DeleteButton from './DeleteButton';
import DiscardGuard from './DiscardGuard';
import MinuteStepper from './MinuteStepper';
import NextNotification from './NextNotification';
import RepeatCard from './RepeatCard';
import TimeCard from './TimeCard';
import { useTimerForm } from './useTimerForm';

export default function TimerEditScreen({
  route,
  navigation,
}: ScreenProps<'TimerEdit'>) {
  const { timerId } = route.params;
  const { timers } = useServices();
  const [timer] = useState(
    () => timers.findTimer(timerId) ?? createDraftTimer(),
  );
  const { control, formState, handleSubmit } = useTimerForm(timer);
  const saveTimer = useTimerSaver();
  const [isFinished, setIsFinished] = useState(false);

  // Leaves only after a render in which the discard guard is off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const submitForm = handleSubmit(async settings => {
    if (await saveTimer({ ...timer, ...settings, enabled: true })) {
      showToast('success', 'Timer saved');
      setIsFinished(true);
    }
  });

  return (
    <Screen
      title={timerId ? 'Edit timer' : 'New timer'}
      headerActions={
        timerId && (
          <DeleteButton timer={timer} onDeleted={() => setIsFinished(true)} />
        )
      }
    >
      <ScrollContent>
        <Card>
          <TextField
            control={control}
            name="label"
            label="Label"
            placeholder="Optional title for the chart"
            returnKeyType="done"
          />
        </Card>
        <TimeCard control={control} />
        <RepeatCard control={control} />
        <Card>
          <MinuteStepper
            control={control}
            name="leadMinutes"
            label="Lead time"
            suffix="before"
            range={LEAD_MINUTES_RANGE}
          />
        </Card>
        <ActionCard control={control} />
      </ScrollContent>
      <Footer>
        <NextNotification control={control} />
        <Button
          label="Save"
          variant="primary"
          disabled={formState.isSubmitting}
          onPress={submitForm}
          style={styles.saveButton}
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 120 },
});
