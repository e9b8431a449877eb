import { find } from 'linkifyjs';
import punycode from 'punycode/punycode.js';

export interface TextPart {
  text: string;
  /** Set on a link, whose `text` then begins with the host that it opens. */
  href?: string;
}

/** Japanese puts no space after an address, so a link ends at its first such character. */
const japanese = /([\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]+)/;
/** A bare "it.So" is more often a missing space than an address. */
const explicitAddress = /^(https?:\/\/|www\.)/i;
const shownPathLength = 24;

/** Rebuilt from its parts, so that neither a `name@` nor look-alike letters disguise the host. */
function linkTo(address: string): TextPart | undefined {
  if (!URL.canParse(address)) return undefined;
  const { protocol, host, pathname, search, hash } = new URL(address);
  const realHost = punycode.toASCII(host.normalize('NFKC').toLowerCase());
  if (!/^[\w.:-]+$/.test(realHost)) return undefined;
  const path = `${pathname}${search}${hash}`;
  const shownPath = path.length > shownPathLength ? `${path.slice(0, shownPathLength)}…` : path;
  return {
    text: path === '/' ? realHost : realHost + shownPath,
    href: `${protocol}//${realHost}${path}`,
  };
}

function splitRun(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let taken = 0;
  for (const { value, href, start, end } of find(text, 'url', { defaultProtocol: 'https' })) {
    const link = explicitAddress.test(value) && linkTo(href);
    if (!link) continue;
    parts.push({ text: text.slice(taken, start) }, link);
    taken = end;
  }
  return [...parts, { text: text.slice(taken) }];
}

/** A member's text as plain parts and links. Only http and https addresses become links. */
export function splitLinks(text: string): TextPart[] {
  if (!/https?:|www\./i.test(text)) return [{ text }];
  const parts: TextPart[] = [];
  for (const part of text.split(japanese).flatMap(splitRun)) {
    const last = parts.at(-1);
    if (last && !last.href && !part.href) last.text += part.text;
    else if (part.text) parts.push(part);
  }
  return parts;
}
