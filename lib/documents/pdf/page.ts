import { currentRegion } from "@/lib/language/region";
import { lookFor } from "@/lib/look/look";

import { type Markup, markup } from "./markup";

export interface PdfDocument {
  /** The file's name without its ending. Never made of the user's words. */
  name: string;
  body: Markup;
}

/** In points. */
export const PAGE_MARGIN = 44;

/** In CSS pixels: about half of a page. */
export const CHART_WIDTH = 320;

/** Paper is white whatever the app's theme is. */
export const PAPER_LOOK = lookFor("dawn", "light");

const { strong, soft, quiet, accent, hairline } = PAPER_LOOK;

// System fonts, since they cover every script and the app's own may miss the print.
const STYLES = markup`
* { box-sizing: border-box; margin: 0; padding: 0 }
body { font: 10.5pt/1.45 system-ui, sans-serif; color: ${strong}; overflow-wrap: anywhere }
h1 { font-size: 24pt; line-height: 1.2; color: ${accent} }
h2 { margin: 20pt 0 8pt; padding-bottom: 3pt; border-bottom: 0.75pt solid ${hairline}; font-size: 14pt }
h3 { font-size: 11.5pt }
h3.large { font-size: 15pt; line-height: 1.3; color: ${accent} }
h2, h3, .passage .hint { break-after: avoid }
h3, .words { unicode-bidi: plaintext; text-align: start }
table { width: 100%; border-collapse: collapse }
td, th { padding: 3pt 0 3pt 8pt; text-align: left; font-weight: normal }
td:first-child, th:first-child { padding-left: 0 }
svg { vertical-align: middle }
.whole, tr { break-inside: avoid; page-break-inside: avoid }
.entry { margin-bottom: 12pt }
.lead { color: ${soft} }
.hint { font-size: 8.5pt; color: ${quiet} }
.words { white-space: pre-wrap }
.passage { margin-top: 6pt }
.hint + .passage { margin-top: 0 }
.passage .words { font: 11.5pt/1.4 Georgia, serif }
.hint b { margin-right: 4pt; color: ${strong} }
.figure { font-family: ui-monospace, Menlo, monospace; white-space: nowrap }
td.figure, td.mark { width: 1%; text-align: right; white-space: nowrap }
.steps td { padding-top: 1pt; padding-bottom: 1pt; vertical-align: baseline }
.areas tr { border-bottom: 0.5pt solid ${hairline} }
.beside { display: flex; align-items: center; margin-top: 8pt }
.beside > div:last-child { flex: 1; min-width: 0; margin-left: 14pt }
.facts { display: flex; margin-top: 10pt }
.facts > div { flex: 1; min-width: 0; padding-right: 8pt }
.facts .figure { font-size: 16pt }
.cover { display: flex; flex-direction: column; align-items: center; text-align: center }
.cover h1 { font-size: 34pt; letter-spacing: -0.5pt }
.cover .wheel { margin: 4pt 0 2pt }
.pair { display: flex; justify-content: space-between }
.pair > div { width: 48% }
.pictured { display: flex; align-items: center }
.pictured.top { align-items: flex-start; margin-bottom: 20pt }
.pictured > :first-child { flex: none }
.pictured > :last-child { flex: 1; min-width: 0; margin-left: 12pt }
.turn { padding-top: 8pt }
.chart { width: ${CHART_WIDTH}px }
.barred { padding-left: 8pt; border-left: 2pt solid }
.wheel { position: relative; flex: none }
.wheel .figure { position: absolute; top: 0; left: 0 }
.wheel span { position: absolute; overflow: hidden; font-size: 10px; line-height: 16px; text-align: center; text-overflow: ellipsis; white-space: nowrap; color: ${soft} }
footer { margin-top: 18pt; break-before: avoid }
`;

/** Chromium prints this, and so do Android's newer web views. iOS leaves it out. */
const PAGE_NUMBER = markup`@bottom-center { content: counter(page); font: 8.5pt system-ui, sans-serif; color: ${quiet} }`;

/** The whole page. Its policy lets it load and run nothing. */
export function pageHtml({ name, body }: PdfDocument, margin = PAGE_MARGIN): string {
  return markup`<!doctype html>
<html lang="${currentRegion().locale}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>@page { margin: ${margin}pt; ${PAGE_NUMBER} }${STYLES}</style>
</head>
<body>${body}</body>
</html>`.html;
}
