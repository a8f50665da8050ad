import type { AxiosResponseHeaders } from 'axios';
import type { FileContent } from '../files/file-system';
import type { HttpClient } from './http-client';

// Expo's runtime installs TextDecoder, but React Native's types do not declare it.
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

/** A PDF of thousands of pages, or an upload over mobile data, exceeds the default timeout. */
export const FILE_TIMEOUT_MS = 180_000;

const FILE_NAME_PATTERN = /filename="([^"]+)"/;

/** Decodes a file, or the JSON body of a refusal, which also arrives as bytes. */
function decodeResponse(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const [mimeType] = String(headers['content-type']).split(';');
  const bytes = new Uint8Array(body);
  if (mimeType === 'application/json') {
    return JSON.parse(new TextDecoder().decode(bytes));
  }
  const name = FILE_NAME_PATTERN.exec(String(headers['content-disposition']))?.[1];
  return name ? { name, mimeType, bytes } : undefined;
}

export function downloadFile(http: HttpClient, url: string, params: object): Promise<FileContent> {
  return http.request({
    url,
    params,
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
    transformResponse: decodeResponse,
  });
}
