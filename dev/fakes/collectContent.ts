import type { OutgoingFile } from '@/types/files';

/** Returns all of file's content in memory. */
export async function collectContent(file: OutgoingFile): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await file.writeContent((chunk) => chunks.push(chunk.slice()));
  const content = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}
