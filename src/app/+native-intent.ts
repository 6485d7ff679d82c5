import { isSignInRedirect } from "@/services/sign-in-redirect";

/** expo-auth-session consumes the sign-in redirect. Returning null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  readonly path: string;
  readonly initial: boolean;
}): string | null {
  if (!isSignInRedirect(path)) {
    return path;
  }
  return initial ? "/" : null;
}
