import { Link, Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "@/hooks/auth/useAccount";

interface Props {
  route: { name: string; params?: object };
  children: ReactNode;
}

/** Verify takes this screen's place rather than covering it, so going back can't land here again. */
export function VerifiedOnly({ route, children }: Props): ReactNode {
  if (useAccount().verification === "verified") return children;
  const next = Link.resolveHref({ pathname: `/${route.name}`, params: { ...route.params } });
  return <Redirect href={{ pathname: "/verify", params: { next } }} />;
}
