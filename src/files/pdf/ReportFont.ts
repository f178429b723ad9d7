import {PDFHexString, type PDFFont} from 'pdf-lib';
import {memoize} from '../memoize';

interface EncodedText {
  glyphIds: string;
  /** At a font size of 1. */
  width: number;
}

const MISSING_GLYPH = '□';
/** A joiner with the next character, a variation selector or a skin tone: what extends an emoji. */
const EMOJI_MODIFIERS = /\u200D.|[\uFE00-\uFE0F]|[\u{1F3FB}-\u{1F3FF}]/gu;

/** Lays out each character once, because pdf-lib's layout of every string is too slow on Hermes. */
export class ReportFont {
  private readonly codePoints: Set<number | undefined>;

  constructor(readonly font: PDFFont) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  getWidth(text: string, size: number): number {
    return this.encodeText(text).width * size;
  }

  getGlyphIds(text: string): PDFHexString {
    return PDFHexString.of(this.encodeText(text).glyphIds);
  }

  private readonly encodeCharacter = memoize(
    (character: string): EncodedText => {
      const isSupported = this.codePoints.has(character.codePointAt(0));
      const text = isSupported ? character : MISSING_GLYPH;
      return {
        glyphIds: this.font.encodeText(text).asString(),
        width: this.font.widthOfTextAtSize(text, 1),
      };
    },
  );

  private readonly encodeText = memoize((text: string): EncodedText => {
    const result = {glyphIds: '', width: 0};
    for (const character of text.normalize().replace(EMOJI_MODIFIERS, '')) {
      const {glyphIds, width} = this.encodeCharacter(character);
      result.glyphIds += glyphIds;
      result.width += width;
    }
    return result;
  });
}
