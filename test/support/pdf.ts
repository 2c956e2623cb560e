import { extractText } from 'unpdf';

/** A PDF's words on one line. */
export async function pdfText({ bytes }: { bytes: Uint8Array }): Promise<string> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ');
}
