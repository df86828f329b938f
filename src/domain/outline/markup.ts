import { Parser } from 'htmlparser2';

const TAG_NAMES = 'a|b|br|code|del|div|em|font|i|mark|p|s|span|strike|strong|sub|sup|time|u';

// A `<` that starts no formatting tag, as in `Vec<T>` or `a<b`, and a `&` that starts no character reference.
const LITERAL_CHARACTER = new RegExp(`<(?!/?(?:${TAG_NAMES})(?: [\\w-]+=[^<>]*| ?/?)>)|&(?!#?\\w+;)`, 'gi');

/** Reduces the HTML in an OPML attribute to its text. A link keeps its address, in parentheses. */
export function removeMarkup(html: string): string {
  if (!/[<&]/.test(html)) return html;

  const parts: string[] = [];
  let link: { href: string; startIndex: number } | null = null;
  const parser = new Parser({
    ontext: (text) => parts.push(text),
    onopentag(name, { href }) {
      if (name === 'a' && href) link = { href, startIndex: parts.length };
      if (name === 'br' || name === 'p' || name === 'div') parts.push('\n');
    },
    onclosetag(name) {
      if (name !== 'a' || !link) return;
      if (parts.slice(link.startIndex).join('') !== link.href) parts.push(` (${link.href})`);
      link = null;
    },
  });
  parser.end(html.replace(LITERAL_CHARACTER, escapeXml));
  return parts.join('');
}

const NAMED_REFERENCES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeXml(text: string): string {
  return text.replace(
    /[&<>"\t-\r\uFFFE\uFFFF]/g,
    (character) => NAMED_REFERENCES[character] ?? `&#${character.charCodeAt(0)};`,
  );
}

// XML forbids these even as character references, so they are written as HTML references.
const NON_XML_CHARACTER = /[\v\f\uFFFE\uFFFF]/;

/** The inverse of `removeMarkup`. Text that cannot be taken for HTML stays as it is, for readers without HTML. */
export function escapeMarkup(text: string): string {
  return removeMarkup(text) === text && !NON_XML_CHARACTER.test(text) ? text : escapeXml(text);
}
