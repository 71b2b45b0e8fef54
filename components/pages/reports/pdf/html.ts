import { escape } from 'es-toolkit';

export interface Html {
  markup: string;
}

type Piece = Html | string | number | false | Piece[];

const toMarkup = (piece: Piece): string => {
  if (piece === false) return '';
  if (Array.isArray(piece)) return piece.map(toMarkup).join('');
  return typeof piece === 'object' ? piece.markup : escape(String(piece));
};

/** A template in which everything but other templates is escaped, so that names stay text. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Html => ({
  markup: String.raw({ raw: parts }, ...pieces.map(toMarkup)),
});
