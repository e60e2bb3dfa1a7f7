import { createStore } from 'zustand';

import type { OpenDatabase } from '../db/openDatabase';
import { toLocalDate } from '../domain/dates';
import type { ActionContext, StoreServices } from './actions/ActionContext';
import { createBoxActions, type BoxActions } from './actions/boxActions';
import { createItemActions, type ItemActions } from './actions/itemActions';
import { createMoveActions, type MoveActions } from './actions/moveActions';
import { createRoomActions, type RoomActions } from './actions/roomActions';
import { createShareActions, type ShareActions } from './actions/shareActions';
import { requirePlan, type AppState, type Notice, type StateStore } from './state';
import { createWriteQueue } from './writeQueue';
import { createWriter } from './writer';

type TransientActions = {
  refreshToday: () => void;
  showNotice: (message: string, onUndo?: Notice['onUndo']) => void;
  clearNotice: () => void;
  clearCompletion: () => void;
};

export type Actions = BoxActions &
  ItemActions &
  MoveActions &
  RoomActions &
  ShareActions &
  TransientActions;

export type AppStore = { store: StateStore; actions: Actions };

export function createAppStore(database: OpenDatabase, services: StoreServices): AppStore {
  const store = createStore<AppState>(() => ({
    ...database.data,
    today: toLocalDate(new Date()),
    notice: null,
    completion: null,
  }));
  const queue = createWriteQueue(database, (data) => store.setState(data));
  const context: ActionContext = {
    ...createWriter(store, queue),
    store,
    queue,
    services,
    getPlan: () => requirePlan(store.getState()),
    getRowContext: () => ({ now: new Date().toISOString(), createId: services.createId }),
  };
  const actions: Actions = {
    ...createBoxActions(context),
    ...createItemActions(context),
    ...createMoveActions(context),
    ...createRoomActions(context),
    ...createShareActions(context),
    refreshToday: () => store.setState({ today: toLocalDate(new Date()) }),
    showNotice: (message, onUndo) => store.setState({ notice: { message, onUndo } }),
    clearNotice: () => store.setState({ notice: null }),
    clearCompletion: () => store.setState({ completion: null }),
  };
  return { store, actions };
}
