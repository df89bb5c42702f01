import { escape } from "html-escaper";

/** Markup that is safe as it stands. Only `html` makes it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };
export type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join("");
  if (content instanceof Html) return content.markup;
  return content || content === 0 ? escape(String(content)) : "";
}

/** Escapes whatever is put into it, so that users' text stays text. */
export function html(markup: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(markup.map((piece, index) => piece + render(contents[index])).join(""));
}

/** Nothing, if it has no content. */
export function section(title: string, content: Content): Content {
  return (
    render(content) !== "" &&
    html`<h2>${title}</h2>
      ${content}`
  );
}

/** Keeps its line breaks, and its own script's direction. */
export function typed(text: string | null): Content {
  return text && html`<div class="typed" dir="auto">${text}</div>`;
}

/** Nothing, if it has no rows. */
export function table(headings: string[], rows: Content[][]): Content {
  const head = headings.map((heading) => html`<th>${heading}</th>`);
  const body = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return (
    rows.length > 0 &&
    html`<table>
      <thead>
        <tr>
          ${head}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>`
  );
}
