import path from "node:path";

/**
 * Loads the operator's own service from the package or file that a setting names. The module's
 * default export is a function, which is given `args` and returns the adapter.
 */
export async function loadAdapter<Adapter>(
  settingName: string,
  moduleName: string,
  methods: readonly (keyof Adapter & string)[],
  ...args: unknown[]
): Promise<Adapter> {
  const fault = (problem: string): Error => new Error(`${settingName}: ${moduleName} ${problem}`);

  const specifier = moduleName.startsWith(".") ? path.resolve(moduleName) : moduleName;
  const { default: create } = await import(specifier).catch((error: Error) => {
    throw fault(`couldn't be loaded. ${error.message}`);
  });
  if (typeof create !== "function") throw fault("must have a function as its default export.");

  const adapter = await create(...args);
  const missing = methods.filter((method) => typeof adapter?.[method] !== "function");
  if (missing.length > 0) throw fault(`gave an adapter without ${missing.join(", ")}.`);
  return adapter;
}
