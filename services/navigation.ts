import { type Href, router } from 'expo-router';

/** The path of a route in app/. `npm run generate:routes` lets tsc check it. */
export type RoutePath = Extract<Href, string>;

/** Leaves the current screen. A screen opened by a link has no history, so it goes to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
