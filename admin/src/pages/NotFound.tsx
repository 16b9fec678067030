import { Search } from "lucide-react";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";

export function NotFound(): ReactNode {
  return (
    <Page title="Page not found">
      <Card flush>
        <EmptyState
          icon={Search}
          title="There's nothing at this address"
          hint="Check the link, or choose a page from the sidebar."
        />
      </Card>
    </Page>
  );
}
