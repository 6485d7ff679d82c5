import { z } from "zod";

import type { AppServices } from "@/services/app-services";

const signInHintSchema = z.object({
  serverUrl: z.string().default(""),
  username: z.string().default(""),
});

/** Prefills the form when a sign-in has expired. It is part of the credentials and stored like them. */
type SignInHint = z.infer<typeof signInHintSchema>;

export async function readSignInHint(
  { credentialStorage }: AppServices,
  providerId: string,
): Promise<SignInHint> {
  const json = await credentialStorage.getItem(getStorageKey(providerId));
  return signInHintSchema.parse(JSON.parse(json ?? "{}"));
}

export function storeSignInHint(
  { credentialStorage }: AppServices,
  providerId: string,
  { serverUrl, username }: Partial<SignInHint>,
): Promise<void> {
  return credentialStorage.setItem(
    getStorageKey(providerId),
    JSON.stringify({ serverUrl, username }),
  );
}

export function removeSignInHint(
  { credentialStorage }: AppServices,
  providerId: string,
): Promise<void> {
  return credentialStorage.removeItem(getStorageKey(providerId));
}

function getStorageKey(providerId: string): string {
  return `espalier.signInHint.${providerId}`;
}
