import { HOUR_MS } from "@outlend/shared/rules/dates";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const june = (first, last) => ({ startDate: `2035-06-${first}`, endDate: `2035-06-${last}` });

async function aCalendar() {
  const lister = await aLister(server);
  const item = await anItem(server, lister);
  return {
    book: (dates) => aBooking(server, { lister, item, state: "accepted", ...dates }),
    keep: (...ownerBlocks) => server.as(lister).patch(`/items/${item.id}`).send({ ownerBlocks }),
    blocks: async () => (await server.as(lister).get(`/items/${item.id}`)).body.blocks,
  };
}

test("kept days that overlap are joined", async () => {
  const { keep, blocks } = await aCalendar();

  await keep(june(12, 14), june(10, 12));

  expect(await blocks()).toEqual([june(10, 14)]);
});

test("kept days can't be requested", async () => {
  const { keep, book } = await aCalendar();
  await keep(june(10, 12));

  await expect(book(june(12, 13))).rejects.toMatchObject({ code: "dates_taken" });
});

test("freeing kept days leaves booked ones alone", async () => {
  const { keep, book, blocks } = await aCalendar();
  await book(june(10, 12));
  await keep(june(20, 21));

  await keep();

  expect(await blocks()).toEqual([june(10, 12)]);
});

test("keeping a booked day is refused, and the days kept before stay", async () => {
  const { keep, book, blocks } = await aCalendar();
  await book(june(10, 12));
  await keep(june(20, 21));

  await keep(june(12, 13)).expect(409);

  expect(await blocks()).toEqual([june(10, 12), june(20, 21)]);
});

test("days more than a year ahead can't be kept", async () => {
  const { keep } = await aCalendar();

  const { body } = await keep({ startDate: "2035-06-10", endDate: "2099-01-01" });

  expect(body.error.fields.ownerBlocks).toMatch(/a year ahead/);
});

test("a block drops off the calendar at the campus's midnight", async () => {
  const { keep, blocks } = await aCalendar();
  await keep(june("01", "01"), june(10, 12));

  server.clock.advance(14 * HOUR_MS);

  expect(await blocks()).toEqual([june(10, 12)]);
});
