import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { parseList } from '../../domain/import/parseList';
import { readListFile } from '../../domain/textFile';
import { getErrorMessage } from '../../domain/UserFacingError';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { usePlan } from '../../store/hooks';
import { spacing } from '../../theme';
import {
  Button,
  ErrorMessage,
  Sheet,
  TextButton,
  TextField,
  Typography,
  useDiscardGuard,
  useOpenOverlay,
  useOverlay,
} from '../ui';
import { ImportPreviewSheet } from './ImportPreviewSheet';

/** `roomName` is the initial destination of the items that have no room. */
export function ImportSheet({ roomName }: { roomName?: string }): ReactNode {
  const { files } = useServices();
  const plan = usePlan((currentPlan) => currentPlan);
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlay();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const requestClose = useDiscardGuard(text.trim() !== '');

  function showError(error: unknown): void {
    setErrorMessage(getErrorMessage(error, strings.common.fileUnreadable));
  }

  function previewList(listText: string): void {
    setErrorMessage(undefined);
    try {
      openOverlay(
        <ImportPreviewSheet
          list={parseList(listText, plan)}
          plan={plan}
          roomName={roomName}
          onImported={closeOverlay}
        />,
      );
    } catch (error) {
      showError(error);
    }
  }

  async function previewFile(): Promise<void> {
    const file = await files.pickFile();
    if (file) previewList(await readListFile(file));
  }
  const chooseFile = useExclusiveHandler(() => previewFile().catch(showError));

  return (
    <Sheet
      title={strings.import.title}
      onRequestClose={requestClose}
      footer={
        <>
          {errorMessage && <ErrorMessage message={errorMessage} />}
          <Button label={strings.import.preview} onPress={() => previewList(text)} />
          <TextButton
            icon="file-document-outline"
            label={strings.import.chooseFile}
            onPress={chooseFile}
          />
        </>
      }
    >
      <Typography variant="value" color="textSecondary" style={styles.hint}>
        {strings.import.hint}
      </Typography>
      <TextField
        label={strings.import.field}
        placeholder={strings.import.placeholder}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        multiline
        autoCorrect={false}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: spacing.sm }, input: { height: 180 } });
