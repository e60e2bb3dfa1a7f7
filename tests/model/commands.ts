import {
  addItem,
  assignFields,
  closeBoxes,
  removeRoom,
  setBox,
  setPacked,
  toModel,
} from './referenceModel';
import { buildPlan } from '../../src/domain/seeding';
import { NO_FOCUS, NOW } from '../support/plans';

const DETAILS = { category: 'GENERAL', priority: 'MEDIUM', quantity: 1, note: null };

function replaceModelPlan(model, replacement) {
  const previous = model.plan;
  model.plan = toModel({ settings: {}, plan: replacement }).plan;
  if (previous?.moveId === model.plan.moveId) {
    model.plan.nextBoxNumber = Math.max(previous.nextBoxNumber, model.plan.nextBoxNumber);
  }
}

/**
 * Returns, for each store action that writes, its arguments and its expected effect on the model.
 * An entry is falsy when the visible plan lacks a row that the action needs. `newIds` are the ids
 * that the action generated.
 */
export function defineCommands({
  plan,
  room,
  item,
  itemIds,
  box,
  milestone,
  backup,
  name,
  date,
  flag,
  index,
}) {
  const theme = flag ? 'DARK' : 'LIGHT';
  const boxId = flag && box ? box.id : null;
  const itemChanges = { name, roomId: room?.id, priority: flag ? 'HIGH' : 'LOW' };
  const boxChanges = { isOpen: flag && box?.roomId !== null, arrived: index % 2 === 0 };
  const answers = {
    movingDate: date,
    roomNames: ['Kitchen', 'Loft'],
    focusAreas: NO_FOCUS,
    isFurnished: flag,
  };

  return {
    updateSettings: { args: [{ theme }], applyEffect: (model) => (model.theme = theme) },
    createPlan: {
      args: [answers],
      applyEffect: (model, newIds) =>
        replaceModelPlan(model, buildPlan(answers, { now: NOW, createId: () => newIds.shift() })),
    },
    replacePlan: backup && {
      args: [backup],
      applyEffect: (model) => replaceModelPlan(model, backup),
    },
    wipePlan: { args: [], applyEffect: (model) => (model.plan = null) },
    restartMove: plan && {
      args: [date],
      applyEffect: (model, [moveId]) => {
        Object.assign(model.plan, { moveId, movingDate: date, nextBoxNumber: 1, boxes: [] });
        for (const row of model.plan.items) Object.assign(row, { packed: false, boxId: null });
        for (const row of model.plan.milestones) row.done = false;
      },
    },
    setMovingDate: plan && { args: [date], applyEffect: (model) => (model.plan.movingDate = date) },
    setMilestoneDone: milestone && {
      args: [milestone.id, flag],
      applyEffect: (model) => assignFields(model.plan.milestones, [milestone.id], { done: flag }),
    },

    addRoom: plan && {
      args: [name],
      applyEffect: (model, [id]) => model.plan.rooms.push({ id, name }),
    },
    renameRoom: room && {
      args: [room.id, name],
      applyEffect: (model) => assignFields(model.plan.rooms, [room.id], { name }),
    },
    reorderRoom: room && {
      args: [room.id, index],
      applyEffect: ({ plan: { rooms } }) => {
        const currentIndex = rooms.findIndex(({ id }) => id === room.id);
        if (currentIndex !== -1) rooms.splice(index, 0, ...rooms.splice(currentIndex, 1));
      },
    },
    deleteRoom: room && { args: [room], applyEffect: (model) => removeRoom(model.plan, room.id) },
    importRooms: plan && {
      args: [[{ roomName: name, items: Array(3).fill({ ...DETAILS, name, packed: false }) }]],
      applyEffect: (model, [roomId, ...newItemIds]) => {
        const existingRoom = model.plan.rooms.find(
          (row) => row.name.toLowerCase() === name.toLowerCase(),
        );
        if (!existingRoom) model.plan.rooms.push({ id: roomId, name });
        for (const id of newItemIds) addItem(model.plan, id, existingRoom?.id ?? roomId, name);
      },
    },

    addItem: room && {
      args: [{ ...DETAILS, name, roomId: room.id }],
      applyEffect: (model, [id]) => addItem(model.plan, id, room.id, name),
    },
    saveItem: item &&
      room && {
        args: [item.id, itemChanges, boxId],
        applyEffect: (model) => {
          assignFields(model.plan.items, [item.id], itemChanges);
          setBox(model.plan, [item.id], boxId);
        },
      },
    setItemPacked: item && {
      args: [item, flag],
      applyEffect: (model) => setPacked(model.plan, [item.id], flag),
    },
    packItemWithUndo: item && {
      args: [item],
      applyEffect: (model) => setPacked(model.plan, [item.id], true),
    },
    setItemsPacked: item && {
      args: [itemIds, flag],
      applyEffect: (model) => setPacked(model.plan, itemIds, flag),
    },
    setItemsBox: item && {
      args: [itemIds, boxId],
      applyEffect: (model) => setBox(model.plan, itemIds, boxId),
    },
    updateItems: item &&
      room && {
        args: [itemIds, itemChanges],
        applyEffect: (model) => assignFields(model.plan.items, itemIds, itemChanges),
      },
    deleteItems: item && {
      args: [itemIds],
      applyEffect: (model) =>
        (model.plan.items = model.plan.items.filter(({ id }) => !itemIds.includes(id))),
    },

    startBox: room && {
      args: [room.id],
      applyEffect: (model, [id]) => {
        closeBoxes(model.plan, room.id);
        model.plan.boxes.push({
          id,
          number: model.plan.nextBoxNumber,
          roomId: room.id,
          isOpen: true,
          arrived: false,
        });
        model.plan.nextBoxNumber += 1;
      },
    },
    updateBox: box && {
      args: [box.id, boxChanges],
      applyEffect: (model) => {
        const row = model.plan.boxes.find(({ id }) => id === box.id);
        if (row && boxChanges.isOpen) closeBoxes(model.plan, row.roomId);
        assignFields(model.plan.boxes, [box.id], boxChanges);
      },
    },
    deleteBox: box && {
      args: [box],
      applyEffect: (model) => {
        model.plan.boxes = model.plan.boxes.filter(({ id }) => id !== box.id);
        for (const row of model.plan.items) if (row.boxId === box.id) row.boxId = null;
      },
    },
  };
}
