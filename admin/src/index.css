@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
}

@layer components {
  /* What a person typed: it keeps its line breaks, and can't widen the page. */
  .typed {
    @apply whitespace-pre-wrap [overflow-wrap:anywhere];
  }
}
