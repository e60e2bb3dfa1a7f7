import { useState, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  EmptyMessage,
  ErrorMessage,
  Screen,
  TextButton,
  useOpenOverlay,
} from '../../components/ui';
import { WipeDialog } from '../../components/Wipe/WipeDialog';
import type { DatabaseFailure } from '../../db/openDatabase';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

type LayoutProps = { title: string; message: string; onRetry: () => void; children?: ReactNode };

function RecoveryLayout({ title, message, onRetry, children }: LayoutProps): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyMessage illustration="warning" title={title} message={message}>
          <Button label={strings.common.tryAgain} onPress={() => onRetry()} style={styles.retry} />
          {children}
        </EmptyMessage>
      </ScrollView>
    </Screen>
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <RecoveryLayout {...strings.startup.renderError} onRetry={resetErrorBoundary} />;
}

export function StartupErrorScreen({
  failure,
  onRetry,
}: {
  failure: DatabaseFailure;
  onRetry: () => void;
}): ReactNode {
  const { database, files } = useServices();
  const openOverlay = useOpenOverlay();
  const [hasResetFailed, setHasResetFailed] = useState(false);

  async function deleteAllData(): Promise<boolean> {
    try {
      await files.deleteExports();
      await database.deleteDatabase();
      onRetry();
    } catch {
      setHasResetFailed(true);
    }
    // The dialog closes in both cases, because this screen shows the failure.
    return true;
  }

  return (
    <RecoveryLayout {...strings.startup[failure]} onRetry={onRetry}>
      {failure !== 'newerSchema' && (
        <TextButton
          label={strings.wipe.action}
          color="danger"
          onPress={() => openOverlay(<WipeDialog onWipe={deleteAllData} />)}
        />
      )}
      {hasResetFailed && <ErrorMessage message={strings.startup.resetFailed} />}
    </RecoveryLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  retry: { minWidth: 220 },
});
