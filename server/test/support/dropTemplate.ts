import { dropDatabase } from "./databases";

export default async function dropTemplate() {
  await dropDatabase(process.env.TEST_TEMPLATE);
}
