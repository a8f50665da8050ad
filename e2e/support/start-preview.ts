import { startMetro } from '../../dev/start-metro';

/** Starts Metro unless PREVIEW_URL names a running one, and returns the function that stops it. */
export default async function startPreview() {
  const metro = process.env.PREVIEW_URL ? undefined : await startMetro(0, 'ignore');
  process.env.PREVIEW_URL ??= metro.url;
  const response = await fetch(
    `${process.env.PREVIEW_URL}/dev/preview/app-entry.bundle?platform=web`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`bundling failed: ${body.slice(0, 2000)}`);
  }
  return () => metro?.stopMetro();
}
