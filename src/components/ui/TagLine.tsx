import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { InlineIcon, type IconName } from './Icon';
import { Typography } from './Typography';
import type { ColorName, TextVariant } from '../../theme';

/** A tag without an icon is set in a heavier weight. */
export type Tag = { label: string; icon?: IconName };

const EN_SPACE = '\u2002';
const NO_BREAK_SPACE = '\u00a0';

/** Keeps the label on the line of its icon, and the number in "Box 7" on the line of its word. */
function formatLabel(label: string): string {
  return NO_BREAK_SPACE + label.replace(/ (?=\d+$)/, NO_BREAK_SPACE);
}

type Props = {
  /** A false entry is omitted, which allows `condition && tag`. */
  tags: (Tag | false)[];
  color?: ColorName;
  variant?: TextVariant;
};

/** Lays out all tags as spans of one text view, because list rows pay for each view they mount. */
export function TagLine({
  tags,
  color = 'textSecondary',
  variant = 'secondary',
}: Props): ReactNode {
  return (
    <Typography variant={variant} color={color}>
      {tags
        .filter((tag) => tag !== false)
        .map(({ icon, label }, index) => (
          <Fragment key={index}>
            {index > 0 && EN_SPACE}
            {icon ? (
              <>
                <InlineIcon name={icon} />
                <Text>{formatLabel(label)}</Text>
              </>
            ) : (
              <Typography variant="secondaryStrong" color={color}>
                {label}
              </Typography>
            )}
          </Fragment>
        ))}
    </Typography>
  );
}
