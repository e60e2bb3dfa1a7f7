import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Swiper } from './Swiper';
import {
  CountdownIllustration,
  MovingDayIllustration,
  PrivacyIllustration,
  RoomsIllustration,
} from '../../components/Illustrations/scenes';
import { Dock } from '../../components/Layout/Dock';
import { Button, Screen, TextButton, TitleBar, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../locales/en';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/hooks';
import { contentColumn, createStyleHook, radii, spacing } from '../../theme';

const PAGES = [
  { ...strings.welcome.rooms, Illustration: RoomsIllustration },
  { ...strings.welcome.countdown, Illustration: CountdownIllustration },
  { ...strings.welcome.movingDay, Illustration: MovingDayIllustration },
  { ...strings.welcome.privacy, Illustration: PrivacyIllustration },
];

export function WelcomeScreen({ route }: StackScreenProps<'Welcome' | 'WelcomeGuide'>): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const { updateSettings } = useActions();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;
  useAnnouncement(PAGES[pageIndex]?.title ?? '');

  function finishWelcome(): void {
    if (route.name === 'WelcomeGuide') goBack();
    else void updateSettings({ onboardingSeen: true });
  }

  return (
    <Screen>
      <TitleBar
        leading={
          <Typography variant="section" color="accent">
            {strings.appName}
          </Typography>
        }
      >
        <TextButton label={strings.welcome.skip} onPress={finishWelcome} />
      </TitleBar>
      <Swiper pageIndex={pageIndex} onPageChange={setPageIndex}>
        {PAGES.map(({ title, message, Illustration }) => (
          <ScrollView key={title} alwaysBounceVertical={false} contentContainerStyle={styles.page}>
            <View aria-hidden style={styles.illustration}>
              <View style={StyleSheet.absoluteFill}>
                <Illustration />
              </View>
            </View>
            <Typography role="heading" variant="headline">
              {title}
            </Typography>
            <Typography color="textSecondary">{message}</Typography>
          </ScrollView>
        ))}
      </Swiper>
      <View
        accessible
        aria-label={strings.welcome.page(pageIndex + 1, PAGES.length)}
        style={styles.dots}
      >
        {PAGES.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === pageIndex && styles.activeDot]} />
        ))}
      </View>
      <Dock isInline>
        <Button
          label={isLastPage ? strings.welcome.start : strings.common.next}
          onPress={isLastPage ? finishWelcome : () => setPageIndex(pageIndex + 1)}
          style={styles.button}
        />
      </Dock>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  illustration: { flexGrow: 1, minHeight: 140, maxHeight: 380, marginBottom: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 7,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  activeDot: { width: 24, opacity: 1, backgroundColor: colors.accent },
  button: { flex: 1 },
}));
