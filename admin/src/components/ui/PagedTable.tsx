import type { ReactNode } from "react";
import type { List } from "@/hooks/useList";
import { Card } from "./Card";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { Loaded } from "./Loaded";
import { ShowMore } from "./ShowMore";
import { Table, type TableProps } from "./Table";

interface Props<Row> extends TableProps<NoInfer<Row>> {
  list: List<Row>;
  empty: EmptyStateProps;
}

export function PagedTable<Row extends { id: string | number }>({
  list,
  empty,
  ...table
}: Props<Row>): ReactNode {
  return (
    <Card flush>
      <div aria-busy={list.isPlaceholderData} className="transition-opacity aria-busy:opacity-50">
        <Loaded query={list}>
          {(rows) =>
            rows.length > 0 ? <Table {...table} rows={rows} /> : <EmptyState {...empty} />
          }
        </Loaded>
        <ShowMore list={list} />
      </div>
    </Card>
  );
}
