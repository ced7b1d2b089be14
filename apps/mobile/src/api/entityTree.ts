type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns the `id` of an entity or of a query's argument. */
export function getEntityId(value: unknown): string | undefined {
  return isObject(value) && typeof value.id === 'string' ? value.id : undefined;
}

/**
 * Applies `update` to every object in a JSON value. Unchanged branches keep their identity, so
 * memoized rows that hold them do not render again.
 */
function mapObjects(value: unknown, update: (object: JsonObject) => JsonObject): unknown {
  if (Array.isArray(value)) {
    const elements = value.map((element) => mapObjects(element, update));
    return elements.some((element, index) => element !== value[index]) ? elements : value;
  }
  if (!isObject(value)) return value;

  let result = value;
  for (const [key, member] of Object.entries(value)) {
    const mappedMember = mapObjects(member, update);
    if (mappedMember !== member) result = { ...result, [key]: mappedMember };
  }
  return update(result);
}

/** Merges `changes` into every object with the given id. */
export function mergeEntity(data: unknown, id: string, changes: object): unknown {
  return mapObjects(data, (object) => (object.id === id ? { ...object, ...changes } : object));
}

/** Removes the item with the given id from every page. */
export function removeEntity(data: unknown, id: string): unknown {
  return mapObjects(data, (object) => {
    if (!Array.isArray(object.items)) return object;
    const items = object.items.filter((item) => getEntityId(item) !== id);
    return items.length < object.items.length ? { ...object, items } : object;
  });
}
