import * as Linking from 'expo-linking';

export const incomingLinks = {
  /** Calls `listener(url)` for the URL that started the app, and for each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
