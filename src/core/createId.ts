/** Creates a version 4 UUID. Hermes has no `crypto`, and a local id needs no secrecy. */
export function createId(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
