export const CONTROL =
  "min-h-10 rounded-control border border-muted/40 bg-surface px-3 py-2 text-sm placeholder:text-muted focus-visible:outline-offset-0 aria-[invalid=true]:border-danger";
