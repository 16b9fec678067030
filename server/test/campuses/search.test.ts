import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const TOORAK = { locality: "Toorak", region: "VIC", lat: -37.838, lng: 145.021 };
const MELBOURNE = { lat: -37.81, lng: 144.96 };

const call = (query) => server.visitor.get("/campuses").query(query);
const search = async (query) => (await call(query).expect(200)).body.results;
const names = async (query) => (await search(query)).map((campus) => campus.name);

test.each(["St Mary’s", "st marys"])("%j finds St Mary's College", async (q) => {
  await aCampus(server, { name: "St Mary's College" });
  await aCampus(server, { name: "St Peter's College" });

  expect(await names({ q })).toEqual(["St Mary's College"]);
});

test("a result says which words of its name and place were matched", async () => {
  await aCampus(server, { name: "St Catherine's School", ...TOORAK });

  expect(await search({ q: "saint cath toorak" })).toMatchObject([
    { matchedWords: ["st", "catherines"], matchedPlaceWords: ["toorak"] },
  ]);
});

test("a whole word such as 'high' isn't read as the start of a name", async () => {
  await aCampus(server, { name: "Highvale College", locality: "Glen Waverley" });
  await aCampus(server, { name: "Glen Waverley Secondary College", locality: "Glen Waverley" });

  expect((await names({ q: "glen waverley high" }))[0]).toBe("Glen Waverley Secondary College");
});

test("distance breaks a tie between namesakes", async () => {
  await aCampus(server, { name: "St Catherine's School", prominence: 1 });
  await aCampus(server, { name: "St Catherine's Catholic College", ...TOORAK });

  expect(await search({ q: "st catherines", ...MELBOURNE })).toMatchObject([
    { locality: "Toorak", distanceKm: 6 },
    { locality: "Kensington" },
  ]);
});

test("a better match far away comes before a worse one nearby", async () => {
  await aCampus(server, { name: "Barker College" });
  await aCampus(server, { name: "Baker College", ...TOORAK });

  expect(await names({ q: "barker", ...MELBOURNE })).toEqual(["Barker College", "Baker College"]);
});

test("with nothing typed, the nearest come first", async () => {
  await aCampus(server, { name: "Far" });
  await aCampus(server, { name: "Near", ...TOORAK });

  expect(await names({ q: " ", ...MELBOURNE })).toEqual(["Near", "Far"]);
});

test("with nothing typed and no point, the busiest come first", async () => {
  await aCampus(server, { name: "Quiet" });
  const busy = await aCampus(server, { name: "Bustling" });
  await anItem(server, await aLister(server, { campusId: busy.id }));

  expect(await names({})).toEqual(["Bustling", "Quiet"]);
});

test("schools can be shown apart from universities", async () => {
  await aCampus(server, { name: "Monash University" });
  await aCampus(server, { name: "John Monash Science School", kind: "school" });

  expect(await names({ q: "monash", kind: "school" })).toEqual(["John Monash Science School"]);
});

test("ids keep only those campuses", async () => {
  const wanted = await aCampus(server);
  await aCampus(server);

  expect(await names({ id: wanted.id })).toEqual([wanted.name]);
});

test("pages of equal matches neither repeat nor drop a campus", async () => {
  const campuses = await Promise.all([1, 2, 3].map(() => aCampus(server, { name: "Trinity" })));

  const first = (await call({ q: "trinity", limit: 2 })).body;
  const second = (await call({ q: "trinity", limit: 2, cursor: first.nextCursor })).body;

  const ids = (some) => some.map((campus) => campus.id).sort();
  expect(ids([...first.results, ...second.results])).toEqual(ids(campuses));
  expect(second.nextCursor).toBeNull();
});

test("half a point is refused", async () => {
  const { body } = await call({ lat: -33.9 }).expect(400);

  expect(body.error.fields).toEqual({ lng: "Give both lat and lng, or neither." });
});

test("once the index is built, a search takes one statement", async () => {
  await aCampus(server, { name: "Knox Grammar School" });
  await search({ q: "k" });

  expect(await server.statementsDuring(() => search({ q: "knox" }))).toHaveLength(1);
});
