import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { validateItemName } from '../../domain/validation';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions } from '../../store/hooks';
import {
  ControlledTextField,
  DeleteDialog,
  SaveActions,
  Sheet,
  useDiscardGuard,
  useOpenOverlay,
  useOverlay,
} from '../ui';
import { ItemFields } from './ItemFields';
import { toFormValues, toItemDraft, type InitialItem, type ItemFormValues } from './itemForm';

type Props = {
  /** An item with an `id` is edited. Any other is added. */
  item: InitialItem;
  onSaved?: (itemId: string) => void;
};

export function ItemEditorSheet({ item, onSaved }: Props): ReactNode {
  const { addItem, saveItem, deleteItems } = useActions();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlay();
  const defaultValues = toFormValues(item);
  const { control, handleSubmit } = useForm<ItemFormValues>({ defaultValues });
  const requestClose = useDiscardGuard(useFormState({ control }).isDirty);
  const { id } = item;

  /** Resolves to the item's id, or to null when the write failed. */
  async function writeItem(values: ItemFormValues): Promise<string | null> {
    const draft = toItemDraft(values);
    if (id === undefined) return addItem(draft);
    const { boxId, ...changes } = draft;
    return (await saveItem(id, changes, boxId)) ? id : null;
  }

  const submitForm = useExclusiveHandler(
    handleSubmit(async (values) => {
      const itemId = await writeItem(values);
      if (itemId === null) return;
      closeOverlay();
      onSaved?.(itemId);
    }),
  );

  function confirmDelete(itemId: string): void {
    openOverlay(
      <DeleteDialog
        subject={defaultValues.name}
        message={strings.items.deleteMessage}
        onDelete={() => deleteItems([itemId])}
        onDeleted={closeOverlay}
      />,
    );
  }

  return (
    <Sheet
      title={id ? strings.items.editTitle : strings.items.newTitle}
      onRequestClose={requestClose}
      footer={
        <SaveActions
          onSave={submitForm}
          deleteLabel={strings.items.delete}
          onDelete={id ? () => confirmDelete(id) : undefined}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        validate={validateItemName}
        variant="title"
        label={strings.itemFields.name}
        autoFocus={!item.name}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <ItemFields control={control} />
    </Sheet>
  );
}
