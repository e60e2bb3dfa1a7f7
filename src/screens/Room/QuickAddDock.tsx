import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useItemEditor } from '../../components/ItemList/useItemEditor';
import { Dock, DockPill } from '../../components/Layout/Dock';
import { ErrorMessage, IconButton, ThemedInput } from '../../components/ui';
import { parseQuickAdd, validateQuickAdd } from '../../domain/quickAdd';
import type { Room } from '../../domain/types';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

const MAX_PLACEHOLDER_NAME_LENGTH = 13;

type Props = {
  room: Room;
  /** A hidden dock stays mounted, which keeps its draft. */
  isHidden: boolean;
  onAdded: () => void;
};

export function QuickAddDock({ room, isHidden, onAdded }: Props): ReactNode {
  const { addItem } = useActions();
  const { openEditor, reportIfHidden } = useItemEditor(room.id);
  const move = usePlan((plan) => plan.move);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  async function submitText(input: string): Promise<void> {
    if (input.trim() === '') return;
    const message = validateQuickAdd(input);
    setErrorMessage(message);
    if (message) return;

    // The field clears before the write, so that the next item can be typed at once.
    setText('');
    const itemId = await addItem({ ...parseQuickAdd(input, move), roomId: room.id });
    if (itemId === null) {
      setText((laterText) => `${input} ${laterText}`.trim());
      return;
    }
    reportIfHidden(itemId);
    onAdded();
  }

  function continueInEditor(): void {
    openEditor({ ...parseQuickAdd(text, move), roomId: room.id }, () => {
      changeText('');
      onAdded();
    });
  }

  if (isHidden) return null;
  return (
    <Dock>
      <DockPill style={styles.pill}>
        <ThemedInput
          label={strings.rooms.quickAdd(room.name)}
          placeholder={strings.rooms.quickAdd(
            room.name.length > MAX_PLACEHOLDER_NAME_LENGTH ? strings.rooms.thisRoom : room.name,
          )}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
          submitBehavior={text.trim() === '' ? 'blurAndSubmit' : 'submit'}
          returnKeyType="done"
          numberOfLines={1}
          style={styles.input}
        />
        {errorMessage && <ErrorMessage message={errorMessage} />}
      </DockPill>
      <IconButton
        variant="floating"
        icon="plus"
        label={strings.items.add}
        onPress={continueInEditor}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'column', paddingHorizontal: spacing.lg },
  input: { minHeight: sizes.control },
});
