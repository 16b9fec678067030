import type { Reader } from "@/content/tips";
import { useAccountQuery } from "@/hooks/auth/useAccount";

/** Who a safety tip is being chosen for. It works while signed out too. */
export function useReader(role?: Reader["role"]): Reader {
  return { role, under18: useAccountQuery().data?.under18 };
}
