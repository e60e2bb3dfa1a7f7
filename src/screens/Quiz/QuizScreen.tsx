import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateStep } from './DateStep';
import { PrioritiesStep } from './PrioritiesStep';
import { EMPTY_DRAFT, getRoomNames, type QuizDraft } from './quizDraft';
import { RoomsStep } from './RoomsStep';
import { StepHeading, StepIndicator } from './StepHeader';
import { SummaryStep } from './SummaryStep';
import { useQuizSteps } from './useQuizSteps';
import { Dock } from '../../components/Layout/Dock';
import { Button, FormScrollView, Screen } from '../../components/ui';
import { sanitizeName } from '../../domain/text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../locales/en';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions, useToday } from '../../store/hooks';
import { contentColumn, sizes, spacing } from '../../theme';

export function QuizScreen({
  route,
  navigation,
}: StackScreenProps<'Quiz' | 'RetakeQuiz'>): ReactNode {
  const { createPlan } = useActions();
  const goBack = useGoBack();
  const today = useToday();
  const { stepName, changeStep, ignoreDoubleTap } = useQuizSteps();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { name: '' } });
  const hasTypedRoom = sanitizeName(useWatch({ control, name: 'name' })) !== '';
  const isRetake = route.name === 'RetakeQuiz';
  const { movingDate, focusAreas, isFurnished } = draft;
  const isDateValid = movingDate !== null && movingDate >= today;
  useBackHandler(stepName !== 'date', () => changeStep(-1));

  function updateDraft(changes: Partial<QuizDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function addRoom(values: { name: string }): void {
    const name = sanitizeName(values.name);
    updateDraft({
      offeredRoomNames: [...draft.offeredRoomNames, name],
      selectedRoomNames: new Set(draft.selectedRoomNames).add(name),
    });
    reset();
  }

  // Next also adds a room whose name is typed but not yet added, so that it is not lost.
  const addRoomAndContinue = handleSubmit((values) => {
    addRoom(values);
    changeStep(1);
  });

  /** After the first quiz, the navigator switches to the tabs by itself. */
  function openDashboard(): void {
    if (isRetake) navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  const confirmPlan = useExclusiveHandler(async () => {
    if (movingDate === null) return;
    if (await createPlan({ movingDate, focusAreas, isFurnished, roomNames: getRoomNames(draft) })) {
      openDashboard();
    }
  });

  function handleNext(): void {
    if (stepName === 'summary') void confirmPlan();
    else if (stepName === 'rooms' && hasTypedRoom) void addRoomAndContinue();
    else changeStep(1);
  }

  const stepProps = { draft, onChange: updateDraft };
  const canContinue = {
    date: isDateValid,
    rooms: draft.selectedRoomNames.size > 0 || hasTypedRoom,
    priorities: true,
    summary: isDateValid,
  }[stepName];

  return (
    <Screen avoidsKeyboard>
      <StepIndicator stepName={stepName} onCancel={isRetake ? goBack : undefined} />
      <FormScrollView key={stepName} style={styles.body} contentStyle={styles.content}>
        <StepHeading stepName={stepName} />
        {stepName === 'date' && <DateStep {...stepProps} onRestored={openDashboard} />}
        {stepName === 'rooms' && (
          <RoomsStep {...stepProps} control={control} onAddRoom={() => handleSubmit(addRoom)()} />
        )}
        {stepName === 'priorities' && <PrioritiesStep {...stepProps} />}
        {stepName === 'summary' && movingDate && (
          <SummaryStep {...stepProps} movingDate={movingDate} />
        )}
      </FormScrollView>
      <Dock isInline>
        {stepName !== 'date' && (
          <Button
            variant="secondary"
            label={strings.common.back}
            onPress={ignoreDoubleTap(() => changeStep(-1))}
            style={styles.back}
          />
        )}
        <Button
          label={stepName === 'summary' ? strings.quiz.confirm : strings.common.next}
          disabled={!canContinue}
          onPress={ignoreDoubleTap(handleNext)}
          style={styles.next}
        />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
  back: { minWidth: 112 },
  next: { flex: 1 },
});
