import { RotateCw } from "lucide-react";
import { useState, type PointerEvent, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";

interface Props {
  label: string;
  src: string;
  turnKey: string;
}

/** A click magnifies it, and the magnified part follows the pointer. */
export function IdentityPhoto({ label, src, turnKey }: Props): ReactNode {
  const [turns, setTurns] = useState(0);
  const [magnified, setMagnified] = useState(false);
  const [focus, setFocus] = useState("center");

  function follow(event: PointerEvent): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    setFocus(`${event.clientX - left}px ${event.clientY - top}px`);
  }

  return (
    <figure className="relative overflow-hidden rounded-control bg-page">
      <button
        type="button"
        aria-pressed={magnified}
        onClick={() => setMagnified(!magnified)}
        onPointerMove={follow}
        className="absolute inset-0 cursor-zoom-in [container-type:size] focus-visible:-outline-offset-2 aria-pressed:cursor-zoom-out"
      >
        <span
          className="flex size-full items-center justify-center"
          style={{ scale: magnified ? 2.5 : 1, transformOrigin: focus }}
        >
          <img
            src={src}
            alt={label}
            className={`max-w-none shrink-0 object-contain ${turns % 2 === 0 ? "size-full" : "h-[100cqw] w-[100cqh]"}`}
            style={{ rotate: `${turns * 90}deg` }}
          />
        </span>
      </button>
      <figcaption className="absolute left-2 top-2 rounded-full bg-night-surface px-2.5 py-1 text-xs font-semibold text-night-ink">
        {label}
      </figcaption>
      <Button
        aria-label={`Turn the ${label}`}
        icon={RotateCw}
        shortcut={turnKey}
        className="absolute right-2 top-2 min-h-8 px-2"
        onClick={() => setTurns(turns + 1)}
      />
    </figure>
  );
}
