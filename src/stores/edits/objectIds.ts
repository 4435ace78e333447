let createdIdCount = 0;

/** Returns an id for a trigger or playhead that no stored or live object has. */
export function createObjectId(): string {
  createdIdCount += 1;
  return `${Date.now().toString(36)}-${createdIdCount.toString(36)}`;
}
