import { createContext, useContext } from "react";

/** The device and network adapters that the entry point hands in. See docs/architecture.md. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
