/** What one step of the seed made, under the names that later steps know it by. */
export class Seeded<Value> extends Map<string, Value> {
  named(name: string): Value {
    const value = this.get(name);
    if (!value) throw new Error(`The seed has nothing named "${name}".`);
    return value;
  }
}
