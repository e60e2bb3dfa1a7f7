// A deliberately simple, mutable model of the app's data. It shares no edit code with `src/`.

/** Reduces app data to the fields that the model tracks. */
export function toModel({ settings, plan }) {
  if (!plan) return { theme: settings.theme, plan: null };
  return {
    theme: settings.theme,
    plan: {
      moveId: plan.move.id,
      movingDate: plan.move.movingDate,
      nextBoxNumber: plan.move.nextBoxNumber,
      rooms: plan.rooms.map(({ id, name }) => ({ id, name })),
      items: plan.items.map(({ id, roomId, name, priority, packed, boxId }) => ({
        id,
        roomId,
        name,
        priority,
        packed,
        boxId,
      })),
      boxes: plan.boxes.map(({ id, number, roomId, isOpen, arrived }) => ({
        id,
        number,
        roomId,
        isOpen,
        arrived,
      })),
      milestones: plan.milestones.map(({ id, done }) => ({ id, done })),
    },
  };
}

export function assignFields(rows, ids, fields) {
  for (const row of rows) if (ids.includes(row.id)) Object.assign(row, fields);
}

export function closeBoxes(plan, roomId) {
  for (const box of plan.boxes) if (box.roomId === roomId) box.isOpen = false;
}

export function setPacked(plan, itemIds, packed) {
  for (const item of plan.items) {
    if (!itemIds.includes(item.id) || item.packed === packed) continue;
    const openBox = plan.boxes.find((box) => box.isOpen && box.roomId === item.roomId);
    Object.assign(item, { packed, boxId: packed && openBox ? openBox.id : null });
  }
}

export function setBox(plan, itemIds, boxId) {
  assignFields(plan.items, itemIds, boxId === null ? { boxId } : { boxId, packed: true });
}

export function addItem(plan, id, roomId, name) {
  plan.items.push({ id, roomId, name, priority: 'MEDIUM', packed: false, boxId: null });
}

export function removeRoom(plan, roomId) {
  plan.rooms = plan.rooms.filter((room) => room.id !== roomId);
  plan.items = plan.items.filter((item) => item.roomId !== roomId);
  plan.boxes = plan.boxes.filter(
    (box) => box.roomId !== roomId || plan.items.some((item) => item.boxId === box.id),
  );
  closeBoxes(plan, roomId);
  for (const box of plan.boxes) if (box.roomId === roomId) box.roomId = null;
}
