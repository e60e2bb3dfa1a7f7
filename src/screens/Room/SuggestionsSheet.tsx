import { Fragment, useState, type ReactNode } from 'react';

import { describeItem, ItemSummary } from '../../components/Items/ItemSummary';
import { SelectableRow } from '../../components/Items/SelectableRow';
import {
  Button,
  joinLabels,
  SelectField,
  Separator,
  Sheet,
  Tag,
  TextButton,
  useOverlay,
} from '../../components/ui';
import { FORGOTTEN_ITEMS_TEMPLATE } from '../../constants/templates';
import { findPresetTemplate } from '../../domain/rows';
import { getTemplateItemDetails } from '../../domain/seeding';
import { findSimilarTemplate, SUGGESTION_TEMPLATES } from '../../domain/suggestions';
import { getNameKey } from '../../domain/text';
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
  const [{ move, items }] = useState(usePlan((plan) => plan));
  const [template, setTemplate] = useState(
    findSimilarTemplate(room.name) ?? FORGOTTEN_ITEMS_TEMPLATE,
  );
  const [isPickerExpanded, setIsPickerExpanded] = useState(false);
  const [choicesByName, setChoicesByName] = useState<Record<string, boolean>>({});

  const roomItems = items.filter((item) => item.roomId === room.id);
  const existingNameKeys = new Set(roomItems.map((item) => getNameKey(item.name)));
  const suggestions = template.items.map((templateItem) => {
    const isPresent = existingNameKeys.has(getNameKey(templateItem.name));
    return {
      item: getTemplateItemDetails(templateItem, move),
      isPresent,
      isSelected: choicesByName[templateItem.name] ?? !isPresent,
    };
  });
  const drafts = suggestions
    .filter(({ isSelected }) => isSelected)
    .map(({ item }) => ({ ...item, packed: false }));
  const hasSelection = drafts.length > 0;

  function toggleAll(): void {
    setChoicesByName(Object.fromEntries(template.items.map(({ name }) => [name, !hasSelection])));
  }

  const addSelectedItems = useExclusiveHandler(async () => {
    if (await importRooms([{ roomName: room.name, items: drafts }])) closeOverlay();
  });

  return (
    <Sheet
      title={strings.suggestions.title}
      footer={
        <>
          <Button
            label={
              hasSelection
                ? strings.common.add(strings.counts.items(drafts.length))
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
        onChange={(name) => setTemplate(findPresetTemplate(name) ?? FORGOTTEN_ITEMS_TEMPLATE)}
        isExpanded={isPickerExpanded}
        onToggle={() => setIsPickerExpanded(!isPickerExpanded)}
      />
      {suggestions.map(({ item, isPresent, isSelected }) => (
        <Fragment key={item.name}>
          <Separator />
          <SelectableRow
            name={item.name}
            isSelected={isSelected}
            accessibilityHint={joinLabels(
              isPresent && strings.suggestions.alreadyPresent,
              describeItem(item),
            )}
            onPress={() => setChoicesByName({ ...choicesByName, [item.name]: !isSelected })}
          >
            <ItemSummary item={item} isDimmed={!isSelected}>
              {isPresent && <Tag icon="content-copy" label={strings.suggestions.alreadyPresent} />}
            </ItemSummary>
          </SelectableRow>
        </Fragment>
      ))}
    </Sheet>
  );
}
