import type { Connection } from "./Connection";

/** This process's open sockets, by user. */
export class Connections {
  private readonly byUser = new Map<string, Connection[]>();

  add(userId: string, connection: Connection): void {
    this.byUser.set(userId, [...this.of([userId]), connection]);
  }

  remove(userId: string, connection: Connection): void {
    const others = this.of([userId]).filter((open) => open !== connection);
    if (others.length > 0) this.byUser.set(userId, others);
    else this.byUser.delete(userId);
  }

  of(userIds: string[]): Connection[] {
    return userIds.flatMap((userId) => this.byUser.get(userId) ?? []);
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }
}
