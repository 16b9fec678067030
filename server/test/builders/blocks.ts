/** The row alone: it closes no bookings. */
export function aUserBlock({ db, clock }, blocker, blocked) {
  return db
    .insertInto("blockedUsers")
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() })
    .execute();
}
