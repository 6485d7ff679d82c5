/** A provider's consent page returns to `<scheme>://oauth-redirect`. */
export const SIGN_IN_REDIRECT_PATH = "oauth-redirect";

export function isSignInRedirect(url: string): boolean {
  return url.replace(/\/?([?#].*)?$/, "").endsWith(`/${SIGN_IN_REDIRECT_PATH}`);
}
