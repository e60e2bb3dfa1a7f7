import { useState, type ReactNode } from 'react';

import { PreviewItemRow } from '../../components/Import/PreviewItemRow';
import { Button, SelectField, Separator, Sheet, TextButton, useOverlay } from '../../components/ui';
import { FORGOTTEN_ITEMS_TEMPLATE } from '../../constants/templates';
import {
  buildPreview,
  getSelectedRooms,
  isRowSelected,
  type RowChoices,
} from '../../domain/import/preview';
import { findPresetTemplate } from '../../domain/rows';
import {
  createSuggestedRows,
  findSimilarTemplate,
  SUGGESTION_TEMPLATES,
} from '../../domain/suggestions';
import type { Room } from '../../domain/types';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';

const TEMPLATE_OPTIONS = SUGGESTION_TEMPLATES.map(({ roomName }) => ({
  value: roomName,
  label: roomName,
}));

export function SuggestionsSheet({ room }: { room: Room }): ReactNode {
  const { importRooms } = useActions();
  const { closeOverlay } = useOverlay();
  // The plan as it was on opening, so that rows do not become duplicates during the save.
  const [plan] = useState(usePlan((currentPlan) => currentPlan));
  const [template, setTemplate] = useState(
    findSimilarTemplate(room.name) ?? FORGOTTEN_ITEMS_TEMPLATE,
  );
  const [choices, setChoices] = useState<RowChoices>(new Map());

  const list = [{ roomName: null, rows: createSuggestedRows(template, plan.move) }];
  const groups = buildPreview(list, plan, room.name);
  const rows = groups.flatMap((group) => group.rows);
  const selectedCount = rows.filter((row) => isRowSelected(row, choices)).length;
  const hasSelection = selectedCount > 0;

  function changeTemplate(name: string): void {
    setTemplate(findPresetTemplate(name) ?? FORGOTTEN_ITEMS_TEMPLATE);
    setChoices(new Map());
  }

  function toggleAll(): void {
    setChoices(new Map(rows.map((row) => [row.lineNumber, !hasSelection])));
  }

  const addSelectedItems = useExclusiveHandler(async () => {
    if (await importRooms(getSelectedRooms(groups, choices))) closeOverlay();
  });

  return (
    <Sheet
      title={strings.suggestions.title}
      footer={
        <>
          <Button
            label={
              hasSelection
                ? strings.common.add(strings.counts.items(selectedCount))
                : strings.common.nothingToAdd
            }
            disabled={!hasSelection}
            onPress={addSelectedItems}
          />
          <TextButton
            label={hasSelection ? strings.selection.selectNone : strings.selection.selectAll}
            onPress={toggleAll}
          />
        </>
      }
    >
      <SelectField
        label={strings.suggestions.template}
        value={template.roomName}
        options={TEMPLATE_OPTIONS}
        onChange={changeTemplate}
      />
      <Separator />
      {rows.map((row) => (
        <PreviewItemRow
          key={row.lineNumber}
          row={row}
          isSelected={isRowSelected(row, choices)}
          onChoose={(lineNumber, isSelected) =>
            setChoices(new Map(choices).set(lineNumber, isSelected))
          }
        />
      ))}
    </Sheet>
  );
}
