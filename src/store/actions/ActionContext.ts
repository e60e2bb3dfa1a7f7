import type { Plan, RowContext } from '../../domain/types';
import type { Services } from '../../services/types';
import type { StateStore } from '../state';
import type { WriteQueue } from '../writeQueue';
import type { Writer } from '../writer';

export type StoreServices = Pick<Services, 'createId' | 'files' | 'sharing' | 'copyToClipboard'>;

export type ActionContext = Writer & {
  store: StateStore;
  queue: WriteQueue;
  services: StoreServices;
  getPlan: () => Plan;
  /** Call it before a mutation, not inside one, because mutations must be pure. */
  getRowContext: () => RowContext;
};
