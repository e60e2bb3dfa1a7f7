import { useNavigation } from '@react-navigation/native';

import { useActions } from '../../store/hooks';
import { useOpenOverlay } from '../ui';
import { RoomNameDialog } from './RoomNameDialog';

/** Returns a function that asks for a name, adds the room and opens it. */
export function useAddRoom(): () => void {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { addRoom } = useActions();

  async function addAndOpenRoom(name: string): Promise<boolean> {
    const roomId = await addRoom(name);
    if (roomId !== null) navigation.navigate('Room', { roomId });
    return roomId !== null;
  }

  return () => openOverlay(<RoomNameDialog onSave={addAndOpenRoom} />);
}
