import type { ReactNode } from 'react';

import { strings } from '../../locales/en';
import { Button, EmptyMessage } from '../ui';
import { useAddRoom } from './useAddRoom';

export function NoRoomsMessage(): ReactNode {
  const addRoom = useAddRoom();
  return (
    <EmptyMessage illustration="empty" message={strings.rooms.none}>
      <Button variant="secondary" label={strings.rooms.addFirst} onPress={addRoom} />
    </EmptyMessage>
  );
}
