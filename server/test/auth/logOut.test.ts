import { startSignIn } from "../../src/models/auth/signIns";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const logOut = ({ refreshToken }) => server.visitor.post("/auth/logout").send({ refreshToken });

test("signing out ends both tokens at once", async () => {
  const mia = await aStudent(server);

  await logOut(mia).expect(204);

  await server.as(mia).get("/me").expect(401);
  await server.visitor.post("/auth/refresh").send({ refreshToken: mia.refreshToken }).expect(401);
});

test("the access token alone is enough to sign out", async () => {
  const mia = await aStudent(server);

  await server.as(mia).post("/auth/logout").expect(204);

  await server.as(mia).get("/me").expect(401);
});

test("signing out on one phone leaves another signed in", async () => {
  const mia = await aStudent(server);
  const otherPhone = await startSignIn(server, mia.id);

  await logOut(mia);

  await server.as(otherPhone).get("/me").expect(200);
});

test("signing out twice is harmless", async () => {
  const mia = await aStudent(server);
  await logOut(mia);

  await logOut(mia).expect(204);
});
