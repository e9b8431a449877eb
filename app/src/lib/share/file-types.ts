/** `lead` begins the file. Reading a reply drops the byte-order mark that Excel needs for UTF-8. */
export const fileTypes = {
  json: { mimeType: 'application/json', UTI: 'public.json', lead: '' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', lead: '\uFEFF' },
};

export type FileType = keyof typeof fileTypes;

export function fileText(type: FileType, text: string): string {
  const { lead } = fileTypes[type];
  return text.startsWith(lead) ? text : lead + text;
}
