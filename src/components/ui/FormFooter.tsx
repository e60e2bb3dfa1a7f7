import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from './Button';
import { TextButton } from './TextButton';
import { strings } from '../../locales/en';

type Props = { onSave: () => void; deleteLabel: string; onDelete?: () => void };

/** Save, with Delete below it. Delete gives its space to the fields while the keyboard is up. */
export function FormFooter({ onSave, deleteLabel, onDelete }: Props): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      <Button label={strings.common.save} onPress={onSave} />
      {onDelete && !isKeyboardVisible && (
        <TextButton label={deleteLabel} color="danger" onPress={onDelete} />
      )}
    </>
  );
}
