/** HTML that this folder wrote. Any plain string that goes into it is escaped. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

function written(content: Content): string {
  if (content === false || content === undefined) return "";
  if (typeof content !== "object") {
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  }
  return "html" in content ? content.html : content.map(written).join("");
}

/** A template tag, and the only way that text gets into a document. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: parts.map((part, at) => part + written(contents[at])).join("") };
}
