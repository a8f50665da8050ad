import { escape } from 'es-toolkit';

const INDENT = '  ';

function formatElement(name: string, content: unknown, depth: number): string {
  if (content === undefined || content === null) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(item => formatElement(name, item, depth)).join('');
  }
  const indent = INDENT.repeat(depth);
  const innerXml =
    typeof content === 'object'
      ? `\n${formatElements(content, depth + 1)}${indent}`
      : escape(String(content));
  return `${indent}<${name}>${innerXml}</${name}>\n`;
}

/** Formats each field as an element. An array repeats the element, and undefined omits it. */
export function formatElements(contentByName: object, depth = 0): string {
  return Object.entries(contentByName)
    .map(([name, content]) => formatElement(name, content, depth))
    .join('');
}
