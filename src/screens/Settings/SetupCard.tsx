import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, ConfirmDialog, RowCard, useOpenOverlay } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions, useToday } from '../../store/hooks';

const labels = strings.settings;

export function SetupCard(): ReactNode {
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const { restartMove } = useActions();
  const openOverlay = useOpenOverlay();
  const today = useToday();

  async function startNewMove(movingDate: LocalDate): Promise<boolean> {
    const isSaved = await restartMove(movingDate);
    if (isSaved) navigation.navigate('Tabs', { screen: 'Dashboard' });
    return isSaved;
  }

  function confirmNewMove(movingDate: LocalDate): void {
    openOverlay(
      <ConfirmDialog
        title={labels.moveAgainTitle(formatShortDate(movingDate, today))}
        message={labels.moveAgainMessage}
        confirmLabel={labels.moveAgainConfirm}
        onConfirm={() => startNewMove(movingDate)}
      />,
    );
  }

  function confirmRetake(): void {
    openOverlay(
      <ConfirmDialog
        title={labels.retakeTitle}
        message={labels.retakeMessage}
        confirmLabel={labels.retakeConfirm}
        onConfirm={() => navigation.navigate('RetakeQuiz')}
      />,
    );
  }

  return (
    <RowCard>
      <ActionRow
        icon="book-open-outline"
        label={labels.welcome}
        onPress={() => navigation.navigate('WelcomeGuide')}
      />
      <ActionRow
        icon="truck-outline"
        label={labels.moveAgain}
        onPress={() =>
          openOverlay(
            <DatePicker initialDate={today} minimumDate={today} onPick={confirmNewMove} />,
          )
        }
      />
      <ActionRow icon="restore" label={labels.retake} onPress={confirmRetake} />
    </RowCard>
  );
}
