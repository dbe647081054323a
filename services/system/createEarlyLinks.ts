import { Linking } from 'react-native';
import type { SystemServices } from '../../models/services/systemServices';

/**
 * When iOS has launched the app in the background, the URL of a later tap on a
 * widget arrives as an event before any screen listens. This keeps it.
 */
export function createEarlyLinks(): SystemServices['launcherLinks'] {
  let earlyUrl: string | null = null;
  let subscriberCount = 0;
  Linking.addEventListener('url', ({ url }) => {
    earlyUrl = subscriberCount === 0 ? url : null;
  });
  return {
    getInitialUrl: async () => {
      const url = earlyUrl;
      earlyUrl = null;
      return url;
    },
    // `links` delivers each URL from here on.
    subscribe: () => {
      subscriberCount += 1;
      return () => {
        subscriberCount -= 1;
      };
    },
  };
}
