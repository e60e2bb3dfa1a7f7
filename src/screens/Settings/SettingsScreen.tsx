import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MovingDateRow } from './MovingDateRow';
import { SetupCard } from './SetupCard';
import { useRestoreBackup } from '../../components/Backup/useRestoreBackup';
import { ImportSheet } from '../../components/Import/ImportSheet';
import {
  ActionRow,
  Button,
  Chip,
  ChipGroup,
  RowCard,
  Screen,
  ScreenScrollView,
  SectionTitle,
  TitleBar,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import { WipeDialog } from '../../components/Wipe/WipeDialog';
import { exportChecklist } from '../../domain/exportText';
import { THEME_SETTINGS } from '../../domain/types';
import { strings } from '../../locales/en';
import { useActions, useAppState } from '../../store/hooks';
import { spacing } from '../../theme';

const labels = strings.settings;

export function SettingsScreen(): ReactNode {
  const { updateSettings, shareText, shareBackup, wipePlan } = useActions();
  const openOverlay = useOpenOverlay();
  const restoreBackup = useRestoreBackup();
  const activeTheme = useAppState((state) => state.settings.theme);

  return (
    <Screen>
      <TitleBar title={strings.tabs.Settings} />
      <ScreenScrollView>
        <RowCard>
          <MovingDateRow />
          <ActionRow
            icon="export-variant"
            label={labels.export}
            onPress={() => shareText(exportChecklist)}
          />
        </RowCard>

        <SectionTitle title={labels.theme} />
        <ChipGroup role="radiogroup">
          {THEME_SETTINGS.map((theme) => (
            <Chip
              key={theme}
              role="radio"
              label={labels.themes[theme]}
              isSelected={theme === activeTheme}
              onPress={() => updateSettings({ theme })}
            />
          ))}
        </ChipGroup>

        <SectionTitle title={labels.data} />
        <RowCard>
          <ActionRow
            icon="tray-arrow-down"
            label={strings.import.title}
            onPress={() => openOverlay(<ImportSheet />)}
          />
          <ActionRow
            icon="content-save-outline"
            label={strings.backup.save}
            onPress={shareBackup}
          />
          <ActionRow icon="backup-restore" label={strings.backup.restore} onPress={restoreBackup} />
        </RowCard>

        <SectionTitle title={labels.setup} />
        <SetupCard />

        <Button
          variant="danger"
          icon="trash-can-outline"
          label={strings.wipe.action}
          onPress={() => openOverlay(<WipeDialog onWipe={wipePlan} />)}
          style={styles.wipe}
        />
        <Typography variant="secondary" color="textSecondary" style={styles.footnote}>
          {labels.privacy}
        </Typography>
        <Typography variant="secondary" color="textSecondary" style={styles.footnote}>
          {labels.version(Constants.expoConfig?.version ?? '')}
        </Typography>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wipe: { marginTop: spacing.xl, marginBottom: spacing.md },
  footnote: { marginTop: spacing.xxs, paddingHorizontal: spacing.md, textAlign: 'center' },
});
