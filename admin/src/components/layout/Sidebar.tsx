import { LayoutDashboard, ScrollText, Users } from "lucide-react";
import type { ReactNode } from "react";
import { NavLink } from "react-router";
import { useQueues } from "@/hooks/useQueues";
import { Brand } from "./Brand";
import { OwnAccount } from "./OwnAccount";
import { QUEUE_LINKS, type PageLink } from "./queueLinks";

const GROUPS: Record<string, PageLink[]> = {
  Today: [{ to: "/overview", label: "Overview", icon: LayoutDashboard }],
  Queues: QUEUE_LINKS,
  Records: [
    { to: "/users", label: "Users", icon: Users },
    { to: "/audit-log", label: "Audit log", icon: ScrollText },
  ],
};

export function Sidebar({ email }: { email: string }): ReactNode {
  const queues = useQueues().data;
  return (
    <aside className="w-60 shrink-0 bg-night-surface [&_:focus-visible]:outline-night-brand">
      <div className="sticky top-0 flex h-screen flex-col">
        <div className="border-b border-night-line p-5">
          <Brand />
        </div>
        <nav className="flex-1 space-y-5 overflow-y-auto px-2.5 py-5">
          {Object.entries(GROUPS).map(([heading, links]) => (
            <div key={heading} className="space-y-0.5">
              <p className="px-2.5 pb-1 text-xs font-semibold uppercase tracking-wider text-night-muted/80">
                {heading}
              </p>
              {links.map((link) => (
                <SidebarLink
                  key={link.to}
                  link={link}
                  waiting={link.queue && queues?.[link.queue].size}
                />
              ))}
            </div>
          ))}
        </nav>
        <OwnAccount email={email} />
      </div>
    </aside>
  );
}

function SidebarLink({ link, waiting = 0 }: { link: PageLink; waiting?: number }): ReactNode {
  return (
    <NavLink
      to={link.to}
      className="flex h-10 items-center gap-2.5 rounded-control px-2.5 text-sm font-medium text-night-muted hover:text-night-ink aria-[current]:bg-night-brand-tint aria-[current]:text-night-ink"
    >
      <link.icon size={18} />
      <span className="flex-1">{link.label}</span>
      {waiting > 0 && (
        <span className="min-w-6 rounded-full bg-night-brand px-1.5 py-0.5 text-center text-xs font-bold text-night-on-fill">
          {waiting > 99 ? "99+" : waiting}
        </span>
      )}
    </NavLink>
  );
}
