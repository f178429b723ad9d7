import PDFParser, {type Output} from 'pdf2json';

function parsePdf(bytes: Uint8Array): Promise<Output> {
  return new Promise((resolve, reject) => {
    const parser = new PDFParser();
    parser.on('pdfParser_dataReady', resolve);
    parser.on('pdfParser_dataError', reject);
    // The parser ignores a buffer's offset, so it gets one outside Node's pool.
    parser.parseBuffer(Buffer.from(Uint8Array.from(bytes).buffer), 0);
  });
}

/** Resolves to each page's lines from top to bottom. " | " separates the texts on one baseline. */
export async function readPdf(bytes: Uint8Array): Promise<string[][]> {
  const {Pages: pages} = await parsePdf(bytes);
  return pages.map(page => {
    const textsByY = new Map<number, string[]>();
    for (const {y, R: runs} of page.Texts.toSorted(
      (first, second) => first.y - second.y || first.x - second.x,
    )) {
      const text = runs.map(run => decodeURIComponent(run.T)).join('');
      textsByY.set(y, [...(textsByY.get(y) ?? []), text]);
    }
    return [...textsByY.values()].map(texts => texts.join(' | '));
  });
}
