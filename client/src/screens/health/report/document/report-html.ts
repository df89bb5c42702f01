import { PAGE_MARGIN_PT } from "@/platform/documents/types";
import { carePage } from "./care-page";
import { historyPages } from "./history-pages";
import { html } from "./html";
import type { Report } from "./read-report";

// Black on white with one dark hue, so that it survives a photocopier.
const STYLE = html`<style>
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
  }
  body {
    margin: 0;
    font:
      10pt/1.35 system-ui,
      sans-serif;
    color: #111;
    background: #fff;
    overflow-wrap: break-word;
  }
  header {
    display: flex;
    align-items: center;
    gap: 14pt;
  }
  header img {
    width: 80pt;
    height: 80pt;
    border-radius: 50%;
    object-fit: cover;
  }
  header h1 {
    font-size: 26pt;
  }
  .care {
    font-size: 11.5pt;
  }
  h1 {
    margin: 0;
    font-size: 16pt;
  }
  h2 {
    margin: 13pt 0 4pt;
    padding-bottom: 2pt;
    border-bottom: 1pt solid #14606b;
    font-size: 12pt;
    color: #14606b;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  ul {
    margin: 0;
    columns: 2;
  }
  .quiet {
    color: #555;
  }
  h2 + .quiet {
    break-after: avoid;
  }
  .new-page {
    page-break-before: always;
  }
  .typed {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    min-width: 9em;
  }
  .day {
    white-space: nowrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2.5pt 8pt 2.5pt 0;
    border-bottom: 0.5pt solid #ccc;
    text-align: left;
    vertical-align: top;
  }
  th {
    font-size: 9pt;
    color: #555;
  }
  tr,
  figure {
    page-break-inside: avoid;
  }
  figure {
    margin: 6pt 0 0;
  }
  figcaption {
    color: #555;
  }
  figcaption b {
    margin-right: 6pt;
    color: #111;
  }
  svg {
    display: block;
    width: 100%;
    font-size: 11px;
    fill: #555;
  }
  path {
    fill: none;
    stroke: #14606b;
  }
  .rule {
    stroke: #ddd;
  }
  .limit {
    stroke: #9a5200;
    stroke-dasharray: 5 4;
  }
  .change {
    stroke: #555;
    stroke-dasharray: 1.5 2.5;
  }
  .dots {
    stroke-linecap: round;
  }
  .line {
    stroke-width: 2;
    stroke-linejoin: round;
  }
</style>`;

/** One page of HTML that runs no script and fetches nothing. */
export function reportHtml(report: Report, title: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <div class="care">${carePage(report)}</div>
        ${historyPages(report)}
      </body>
    </html>`.markup;
}
