export function ExportSummaryButton(): null {
  return null;
}
