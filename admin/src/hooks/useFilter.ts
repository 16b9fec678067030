import { useSearchParams } from "react-router";

/** A filter kept in the address, so that it survives Back and a reload. Blank for none. */
export function useFilter(name: string): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();

  function set(value: string): void {
    const next = new URLSearchParams(window.location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return [params.get(name) ?? "", set];
}

export interface Choice<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** One of the keys of `labels`: the first, until another is chosen. */
export function useChoice<Value extends string>(
  name: string,
  labels: Record<Value, string>,
): Choice<Value> {
  const [given, onChange] = useFilter(name);
  const value = Object.hasOwn(labels, given) ? given : Object.keys(labels)[0];
  return { labels, value: value as Value, onChange };
}
