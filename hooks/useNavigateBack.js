import { useSession } from '../contexts/SessionContext';
import { getStartRoute, navigateBackOrTo } from '../utils/navigation';

/** `navigateBack` for a screen that is also reachable during onboarding, when Home is protected. */
export function useNavigateBack() {
  const session = useSession();
  return () => navigateBackOrTo(getStartRoute(session));
}
