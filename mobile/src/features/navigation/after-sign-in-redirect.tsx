import { Redirect, useLocalSearchParams } from 'expo-router';

/** `returnPath` can arrive in a link from outside the app, so it must name one of its screens. */
const RETURN_PATH_PATTERN = /^\/(stores|settings|profile|deliveries(\/[\w-]+){1,2})$/;

/** Leaves Sign-in for the link that led to it, and otherwise for the tabs. */
export function AfterSignInRedirect() {
  const { returnPath = '' } = useLocalSearchParams<{ returnPath?: string }>();
  if (RETURN_PATH_PATTERN.test(returnPath)) return <Redirect href={returnPath} withAnchor />;
  return <Redirect href={{ pathname: '/', params: { isAfterSignIn: 'true' } }} />;
}
