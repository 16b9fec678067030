import type { ReactNode } from "react";
import type { List } from "@/hooks/useList";
import { Button } from "./Button";

export function ShowMore({
  list,
  label = "Show more",
}: {
  list: List<unknown>;
  label?: string;
}): ReactNode {
  if (!list.hasNextPage) return null;
  return (
    <div className="p-3 text-center">
      <Button busy={list.isFetching} onClick={() => list.fetchNextPage()}>
        {list.isFetchNextPageError ? "That didn't load. Try again" : label}
      </Button>
    </div>
  );
}
