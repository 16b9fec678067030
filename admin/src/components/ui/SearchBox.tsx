import { Search } from "lucide-react";
import type { ReactNode } from "react";
import { useDebouncedCallback } from "use-debounce";
import { CONTROL } from "./controlLook";

interface Props {
  label: string;
  startWith: string;
  onSearch(words: string): void;
}

export function SearchBox({ label, startWith, onSearch }: Props): ReactNode {
  const search = useDebouncedCallback(onSearch, 200);
  return (
    <div className="relative flex flex-1 items-center">
      <Search size={16} className="absolute left-3 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={200}
        defaultValue={startWith}
        onChange={(event) => search(event.target.value)}
        className={`${CONTROL} w-full self-stretch pl-9`}
      />
    </div>
  );
}
