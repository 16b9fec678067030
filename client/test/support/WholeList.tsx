import { Fragment } from "react";

/** A FlatList that draws every row at once, from the top of the screen down. */
export default function WholeList({ data, renderItem, inverted, ListFooterComponent }) {
  const rows = [...data.map((item, index) => renderItem({ item, index })), ListFooterComponent].map(
    (row, index) => <Fragment key={data[index]?.key ?? index}>{row}</Fragment>,
  );
  return inverted ? rows.reverse() : rows;
}
