import type { ReactNode } from 'react';

import { Button } from './Button';
import { TextButton } from './TextButton';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { strings } from '../../locales/en';

type Props = { onSave: () => void; deleteLabel: string; onDelete?: () => void };

/** Save, with Delete below it. Delete gives its space to the fields while the keyboard is up. */
export function SaveActions({ onSave, deleteLabel, onDelete }: Props): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      <Button label={strings.common.save} onPress={onSave} />
      {onDelete && !isKeyboardVisible && (
        <TextButton label={deleteLabel} color="danger" onPress={onDelete} />
      )}
    </>
  );
}
