import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { kilometresBetween, type Point } from "@outlend/shared/rules/distance";
import { useQuery } from "@tanstack/react-query";
import type { Permission } from "@/services/permission";
import { useServices } from "@/services/services";

/** A shorter move than this isn't worth reshuffling the results for. */
const NOTICED_MOVE_KM = 0.25;

interface Fix {
  point: Point;
  takenAt: number;
}

interface PhoneLocation {
  permission: Permission | undefined;
  /** Null without permission, and when the phone couldn't tell in time. */
  fix: Fix | null;
  /** False until it is known whether there is a fix. */
  settled: boolean;
  /** Reads the permission again and, if it is granted, the position. It never prompts. */
  locate(): Promise<Fix | null>;
}

/** Held in memory only. It is read again when the app comes forward, as from Settings. */
export function usePhoneLocation({ wanted }: { wanted: boolean }): PhoneLocation {
  const { locator } = useServices();
  const permission = useQuery({
    queryKey: ["location", "permission"],
    queryFn: () => locator.permission(),
    networkMode: "always",
    staleTime: 0,
  });
  const granted = permission.data === "granted";
  const fix = useQuery({
    queryKey: ["location", "fix"],
    queryFn: async ({ client, queryKey }): Promise<Fix | null> => {
      const point = await locator.position();
      if (!point) return null;
      const last = client.getQueryData<Fix | null>(queryKey);
      if (last && kilometresBetween(last.point, point) < NOTICED_MOVE_KM) return last;
      return { point, takenAt: Date.now() };
    },
    enabled: granted && wanted,
    networkMode: "always",
    staleTime: 10 * MINUTE_MS,
    // Opening an outfit must not move the results behind it.
    refetchOnMount: false,
  });

  async function locate(): Promise<Fix | null> {
    if ((await permission.refetch()).data !== "granted") return null;
    return (await fix.refetch()).data ?? null;
  }

  return {
    permission: permission.data,
    fix: granted ? (fix.data ?? null) : null,
    settled: granted ? !fix.isPending : !permission.isPending,
    locate,
  };
}
