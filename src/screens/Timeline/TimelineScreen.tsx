import type { ReactNode } from 'react';

import { MilestoneRow } from './MilestoneRow';
import { CountdownChip } from '../../components/Progress/CountdownChip';
import { Screen, ScreenScrollView, TitleBar } from '../../components/ui';
import { findNextMilestone } from '../../domain/milestones';
import { strings } from '../../locales/en';
import { useDaysLeft, usePlan } from '../../store/hooks';

export function TimelineScreen(): ReactNode {
  const daysLeft = useDaysLeft();
  const milestones = usePlan((plan) => plan.milestones);
  const nextMilestone = findNextMilestone(milestones);
  return (
    <Screen>
      <TitleBar title={strings.tabs.Timeline}>
        <CountdownChip daysLeft={daysLeft} />
      </TitleBar>
      <ScreenScrollView>
        {milestones.map((milestone, index) => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            previous={milestones[index - 1]}
            isNext={milestone === nextMilestone}
            isLast={index === milestones.length - 1}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
