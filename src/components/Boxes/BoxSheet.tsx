import type { ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getBoxContents } from '../../domain/boxes';
import { findById } from '../../domain/collections';
import { sanitizeName } from '../../domain/text';
import type { Box } from '../../domain/types';
import { validateBoxLabel } from '../../domain/validation';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { spacing } from '../../theme';
import {
  ControlledTextField,
  DeleteDialog,
  joinLabels,
  SaveActions,
  Separator,
  Sheet,
  SwitchField,
  Typography,
  useDiscardGuard,
  useOpenOverlay,
  useOverlay,
  ValueRow,
} from '../ui';

const labels = strings.boxes;

function BoxContents({ boxId }: { boxId: string }): ReactNode {
  const items = usePlan((plan) => getBoxContents(plan, boxId));
  const lines = items.map(strings.items.nameWithQuantity);
  return (
    <>
      <ValueRow label={labels.contents} value={strings.counts.items(items.length)} />
      <Typography variant="value" color="textSecondary" style={styles.contents}>
        {lines.join('\n') || labels.noContents}
      </Typography>
    </>
  );
}

export function BoxSheet({ box }: { box: Box }): ReactNode {
  const { updateBox, deleteBox } = useActions();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlay();
  const roomName = usePlan((plan) => findById(plan.rooms, box.roomId)?.name);
  const { control, handleSubmit } = useForm({
    defaultValues: { label: box.label ?? '', openFirst: box.openFirst, isOpen: box.isOpen },
  });
  const requestClose = useDiscardGuard(useFormState({ control }).isDirty);
  const submitForm = useExclusiveHandler(
    handleSubmit(async (values) => {
      if (await updateBox(box.id, { ...values, label: sanitizeName(values.label) || null })) {
        closeOverlay();
      }
    }),
  );

  function confirmDelete(): void {
    openOverlay(
      <DeleteDialog
        subject={labels.name(box.number)}
        message={labels.deleteMessage}
        onDelete={() => deleteBox(box)}
        onDeleted={closeOverlay}
      />,
    );
  }

  function renderSwitch(name: 'openFirst' | 'isOpen', label: string, hint: string): ReactNode {
    return (
      <>
        <Controller
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchField label={label} hint={hint} value={field.value} onChange={field.onChange} />
          )}
        />
        <Separator />
      </>
    );
  }

  return (
    <Sheet
      title={joinLabels(labels.name(box.number), roomName)}
      onRequestClose={requestClose}
      footer={
        <SaveActions onSave={submitForm} deleteLabel={labels.delete} onDelete={confirmDelete} />
      }
    >
      <View style={styles.labelField}>
        <ControlledTextField
          control={control}
          name="label"
          validate={validateBoxLabel}
          label={labels.label}
          showsLabel
          placeholder={labels.labelPlaceholder}
          returnKeyType="done"
        />
      </View>
      {renderSwitch('openFirst', labels.openFirst, labels.openFirstHint)}
      {roomName && renderSwitch('isOpen', labels.stillPacking, labels.stillPackingHint)}
      <BoxContents boxId={box.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labelField: { marginVertical: spacing.xxs },
  contents: { marginTop: -spacing.xs, lineHeight: 26 },
});
