import { ChevronRight } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "react-router";

export interface TableProps<Row> {
  /** Each heading, with what goes under it. */
  columns: Record<string, (row: Row) => ReactNode>;
  /** Makes the whole row a link, named by its first cell. */
  linkTo?(row: Row): string;
}

const CELL = "px-2 first:pl-4 last:pr-4";

export function Table<Row extends { id: string | number }>({
  columns,
  rows,
  linkTo,
}: TableProps<Row> & { rows: Row[] }): ReactNode {
  return (
    <div className="overflow-x-auto">
      <table className="w-full text-left text-sm">
        <thead className="bg-page/60 text-xs uppercase tracking-wide text-muted">
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading} className={`${CELL} whitespace-nowrap py-2.5 font-semibold`}>
                {heading}
              </th>
            ))}
            {linkTo && <td />}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={row.id}
              className={`relative border-t ${linkTo ? "hover:bg-brand-tint/40" : ""}`}
            >
              {Object.entries(columns).map(([heading, cell], column) => (
                <td key={heading} className={`${CELL} py-3`}>
                  {linkTo && column === 0 ? (
                    <Link to={linkTo(row)} className="block after:absolute after:inset-0">
                      {cell(row)}
                    </Link>
                  ) : (
                    cell(row)
                  )}
                </td>
              ))}
              {linkTo && (
                <td className="w-8 text-muted">
                  <ChevronRight size={16} />
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell of two lines. */
export function Titled({ title, detail }: { title: string; detail: ReactNode }): ReactNode {
  return (
    <>
      <span className="typed block font-semibold">{title}</span>
      <span className="typed block text-muted">{detail}</span>
    </>
  );
}
