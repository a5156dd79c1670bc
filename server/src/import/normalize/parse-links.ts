import type { AuctionDocument } from '@aste/domain/property';
import { isJsonObject, parseJson } from '../read/json-object.ts';
import { getCellText, isNoValue } from './cell-text.ts';
import { parseDocumentKind } from './parse-terms.ts';

const MAX_URL_LENGTH = 2000;
const MAX_LINK_COUNT = 60;
/** A URL can hold a comma, semicolon or space, so those separate links only where another link starts. */
const LINK_SEPARATOR = /[|\n]|[;,](?= ?(?:[\p{L}_ ]{1,30}: ?)?(?:https?:)?\/)|(?<!:) (?=https?:\/\/)/iu;
const LABELLED_LINK = /^(?!https?:)([\p{L}_ ]{2,30}): ?((?:https?:)?\/.*)$/iu;
/** Browsers read "//host" and "/\host" as another origin. */
const ROOT_RELATIVE_PATH = /^\/(?!\/)[^\\\s]+$/;

export function parseHttpUrl(text: string): string | null {
  const url = URL.parse(text.replace(/^www\./i, 'https://$&'));
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}

function parseLink(label: string, target: string): AuctionDocument | null {
  const url = ROOT_RELATIVE_PATH.test(target) && target.length <= MAX_URL_LENGTH ? target : parseHttpUrl(target);
  return url === null ? null : { kind: parseDocumentKind(label) ?? 'other', url };
}

function splitLinks(cell: unknown): unknown[] {
  if (typeof cell !== 'string') return [cell];
  const text = getCellText(cell);
  if (!/^[[{]/.test(text)) return text.split(LINK_SEPARATOR);
  // Python writes its lists with single quotes.
  return [parseJson(text) ?? parseJson(text.replaceAll("'", '"')) ?? text].flat();
}

/** Parses a cell of links, each a URL, "kind: URL" or `{ kind, url }`. An invalid link is left out. */
export function parseLinks(cell: unknown): { links: AuctionDocument[]; hasInvalidLink: boolean } {
  const results = (Array.isArray(cell) ? cell.flatMap(splitLinks) : splitLinks(cell))
    .filter((item) => isJsonObject(item) || !isNoValue(getCellText(item)))
    .slice(0, MAX_LINK_COUNT)
    .map((item) => {
      if (isJsonObject(item))
        return parseLink(getCellText(item.kind ?? item.label ?? item.tipo ?? item.nome), getCellText(item.url));
      const text = getCellText(item);
      const [, label = '', target = text] = LABELLED_LINK.exec(text) ?? [];
      return parseLink(label, target);
    });
  const links = results.filter((link) => link !== null);
  return {
    links: links.filter((link, index) => links.findIndex(({ url }) => url === link.url) === index),
    hasInvalidLink: links.length < results.length,
  };
}
