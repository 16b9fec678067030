import { legalPage, type LegalPageName } from "@outlend/shared/legal";
import type { LegalFacts } from "@outlend/shared/legal/legalPage";
import { darkColours, lightColours, type Palette } from "@outlend/shared/theme";
import Mustache from "mustache";

export const LEGAL_LINKS: { name: LegalPageName; href: string; label: string }[] = [
  { name: "terms", href: "/terms", label: "Terms" },
  { name: "privacy", href: "/privacy", label: "Privacy" },
  { name: "account-deletion", href: "/delete-account", label: "Delete account" },
];

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(" ");

const TEMPLATE = `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Outlend</title>
<link rel="icon" href="data:,">
<style>
  :root { ${variables(lightColours)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(darkColours)} } }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem 1rem 3rem; background: var(--page);
    color: var(--ink); font: 1rem/1.6 Figtree, system-ui, sans-serif; overflow-wrap: anywhere; }
  header, nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
  header strong { color: var(--brand); font-size: 1.5rem; }
  a { color: var(--brand); }
  nav a { padding: .6rem .9rem; border-radius: 2rem; color: var(--muted); text-decoration: none; }
  nav a[aria-current] { background: var(--brand-tint); color: var(--brand); font-weight: 600; }
  main { margin: 1rem 0; padding: .5rem clamp(1rem, 5vw, 2.5rem) 1.5rem; background: var(--surface);
    border: 1px solid var(--line); border-radius: 12px; }
  h1 { line-height: 1.2; }
  h2 { margin: 2rem 0 0; font-size: 1.125rem; }
  h1 + p, footer { color: var(--muted); }
  p, ul { margin: .5rem 0; }
</style>
</head>
<body>
<header>
  <strong>Outlend</strong>
  <nav>
    {{#links}}<a href="{{href}}"{{#current}} aria-current="page"{{/current}}>{{label}}</a>{{/links}}
  </nav>
</header>
<main>
  <h1>{{title}}</h1>
  <p>{{summary}}</p>
  {{#sections}}
  <h2>{{heading}}</h2>
  {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
  {{#points.length}}<ul>{{#points}}<li>{{.}}</li>{{/points}}</ul>{{/points.length}}
  {{/sections}}
</main>
<footer>Questions? Write to <a href="mailto:{{supportEmail}}">{{supportEmail}}</a>.</footer>
</body>
</html>`;

export function renderLegalPage(name: LegalPageName, facts: LegalFacts): string {
  const links = LEGAL_LINKS.map((link) => ({ ...link, current: link.name === name }));
  return Mustache.render(TEMPLATE, { ...legalPage(name, facts), ...facts, links });
}
