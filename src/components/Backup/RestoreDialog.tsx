import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Backup } from '../../domain/backup/backup';
import { formatShortDate, toLocalDate } from '../../domain/dates';
import { strings } from '../../locales/en';
import { useActions, useToday } from '../../store/hooks';
import { ConfirmDialog, joinLabels, Separator, ValueRow } from '../ui';

type Props = { backup: Backup; replacesPlan: boolean; onRestored?: () => void };

export function RestoreDialog({
  backup: { savedAt, plan },
  replacesPlan,
  onRestored,
}: Props): ReactNode {
  const { replacePlan, showNotice } = useActions();
  const today = useToday();
  const { counts, backup: labels } = strings;
  const contents = joinLabels(
    counts.rooms(plan.rooms.length),
    counts.items(plan.items.length),
    plan.boxes.length > 0 && counts.boxes(plan.boxes.length),
  );

  async function restoreBackup(): Promise<boolean> {
    if (!(await replacePlan(plan))) return false;
    showNotice(labels.restored);
    onRestored?.();
    return true;
  }

  return (
    <ConfirmDialog
      title={labels.restoreTitle}
      message={replacesPlan ? labels.replaceMessage : labels.restoreMessage}
      confirmLabel={labels.restoreConfirm}
      isDestructive={replacesPlan}
      onConfirm={restoreBackup}
    >
      <View>
        <ValueRow label={labels.savedOn} value={formatShortDate(toLocalDate(savedAt), today)} />
        <Separator />
        <ValueRow
          label={strings.datePicker.title}
          value={formatShortDate(plan.move.movingDate, today)}
        />
        <Separator />
        <ValueRow label={labels.contents} value={contents} />
      </View>
    </ConfirmDialog>
  );
}
