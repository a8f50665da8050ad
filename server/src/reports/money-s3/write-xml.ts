export async function writeXml(document: object): Promise<Uint8Array> {
  const { create } = await import('xmlbuilder2');
  const xml = create({ version: '1.0', encoding: 'UTF-8' }, document).end({ prettyPrint: true });
  return Buffer.from(`${xml}\n`);
}
