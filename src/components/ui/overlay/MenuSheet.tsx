import { Fragment, type ReactNode } from 'react';

import { ActionRow } from '../ActionRow';
import { Separator } from '../Card';
import type { IconName } from '../Icon';
import { useOverlay } from './OverlayProvider';
import { Sheet } from './Sheet';

export type MenuOption = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
};

type Props = {
  title: string;
  /** A false entry is omitted, which allows `condition && option`. */
  options: (MenuOption | false)[];
};

export function MenuSheet({ title, options }: Props): ReactNode {
  const { closeOverlay } = useOverlay();
  return (
    <Sheet title={title}>
      {options
        .filter((option) => option !== false)
        .map(({ onSelect, ...rowProps }, index) => (
          <Fragment key={rowProps.label}>
            {index > 0 && <Separator />}
            <ActionRow
              {...rowProps}
              trailingIcon={undefined}
              onPress={() => {
                closeOverlay();
                onSelect();
              }}
            />
          </Fragment>
        ))}
    </Sheet>
  );
}
