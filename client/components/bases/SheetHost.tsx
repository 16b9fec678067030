import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Coverable } from "./Coverable";

interface SheetStack {
  /** The top sheet comes last. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Sheets are drawn here, over its children, so they see only the contexts that are above it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ openIds, setOpenIds }}>
      <BottomSheetModalProvider>
        <Coverable covered={openIds.length > 0}>{children}</Coverable>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Puts a sheet on its host's stack while it is open, and says whether another lies over it. */
export function useSheetStack(open: boolean): { covered: boolean } {
  const stack = use(SheetStackContext);
  if (!stack) throw new Error("A sheet needs <SheetHost> above it");
  const { openIds, setOpenIds } = stack;
  const id = useId();

  useEffect(() => {
    if (!open) return;
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((other) => other !== id));
  }, [open, id, setOpenIds]);

  return { covered: openIds.slice(0, -1).includes(id) };
}
