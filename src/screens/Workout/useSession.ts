import { useAppState } from '../../context/AppDataContext';
import { INITIAL_DATA } from '../../domain/appData';
import type { Session } from '../../domain/schemas';
import { startSession } from '../../domain/session';

/** Selectors run once more after the session ends, in the update that unmounts the screen. */
const EMPTY_SESSION = startSession(INITIAL_DATA, '', 0);

/** `selector` must return a primitive or an object of the session, or be wrapped in useShallow. */
export function useSession<Selection>(selector: (session: Session) => Selection): Selection {
  return useAppState(({ session }) => selector(session ?? EMPTY_SESSION));
}
