import { readdirSync } from 'node:fs';
import path from 'node:path';

const LIBRARY_DIRECTORY = 'server/larkline/funnels/template_library';
// The default is the server that `npm run dev` starts.
export const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8000';

export function listCategories(): string[] {
  return readdirSync(LIBRARY_DIRECTORY).sort();
}

export function listTemplateIds(category: string): string[] {
  const fileNames = readdirSync(path.join(LIBRARY_DIRECTORY, category)).sort();
  return fileNames.map((fileName) => path.basename(fileName, '.json'));
}

export function getPreviewUrl(templateId: string): string {
  return `${API_URL}/templates/${templateId}/preview`;
}
