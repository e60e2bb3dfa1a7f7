import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Separator({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.separator, style]} />;
}

/** A card with a separator between its children. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  rows: { paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.surfaceMuted },
}));
