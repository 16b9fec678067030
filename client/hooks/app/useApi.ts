import { createContext, use } from "react";
import type { Api } from "@/api/createApi";

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error("useApi needs <ServerData> above it");
  return api;
}
