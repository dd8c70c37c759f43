/** Returns a getter that calls `createInstance` once for each `owner` and then returns the same instance. */
export function defineSingleton<Owner extends object, Instance>(
  createInstance: (owner: Owner) => Instance,
): (owner: Owner) => Instance {
  const instances = new WeakMap<Owner, Instance>();
  return (owner) => {
    if (!instances.has(owner)) instances.set(owner, createInstance(owner));
    return instances.get(owner) as Instance;
  };
}
