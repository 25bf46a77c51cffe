import { useRollover } from '../hooks/startup/useRollover';

/** One hook per concern that lasts as long as the app. Mounted once navigation is ready. */
export function StartupEffects(): null {
  useRollover();
  return null;
}
