type Attributes = Record<string, string | number>;

/** Returns an indented XML element. The values of `attributes` are not escaped. */
export function formatElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const startTag = [
    name,
    ...Object.entries(attributes).map(([key, value]) => `${key}="${value}"`),
  ].join(" ");
  if (children.length === 0) {
    return `<${startTag} />`;
  }
  const content = children.join("\n").replace(/^/gm, "    ");
  return `<${startTag}>\n${content}\n</${name}>`;
}
