import { legalPage } from "@outlend/shared/legal";
import Mustache from "mustache";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest({ MINIMUM_AGE: "16" });

test.each([
  ["/terms", "terms"],
  ["/privacy", "privacy"],
  ["/delete-account", "account-deletion"],
])("%s shows anyone all of the text that the app does", async (link, name) => {
  const { sections } = legalPage(name, { minimumAge: 16, supportEmail: "help@outlend.example" });
  const lines = sections.flatMap(({ heading, paragraphs, points = [] }) => [
    heading,
    ...paragraphs,
    ...points,
  ]);

  const { text } = await server.visitor.get(link).expect("Content-Type", /html/);

  for (const line of lines) expect(text).toContain(Mustache.escape(line));
});
