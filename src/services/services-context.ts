import { createContext, use } from "react";

import type { AppServices } from "./app-services";

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === undefined) {
    throw new Error("useServices was called outside ServicesContext");
  }
  return services;
}
