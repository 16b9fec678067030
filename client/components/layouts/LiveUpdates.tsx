import type { ReactNode } from "react";
import { useOpenSocket } from "@/hooks/app/useOpenSocket";
import { SocketContext } from "@/hooks/app/useSocket";

export function LiveUpdates({ children }: { children: ReactNode }): ReactNode {
  const socket = useOpenSocket();
  return <SocketContext value={socket}>{children}</SocketContext>;
}
