import type {EntryKind} from '@domain/records';
import {foldText} from './foldText';

/*
 * Patterns for text from `foldText`, in English, French, German, Italian and
 * Spanish. German compounds are why some have no word boundary.
 */

export const BAG_WORDS =
  /\b(bags?|sacs?|sacc(o|hi|hetto|hetti)|sacos?|bolsas?)\b|sae?ck/;

export const PURCHASE_WORDS =
  /purchas|bought|\bbuy|deliver|receiv|\badded|restock|^(stock |bags )?in$|achat|achet|livr(aison|es?\b)|entree|kauf|liefer(ung|menge)|geliefert|zugang|eingang|acquist|compra|consegna|\bcaric|entrat|entrada|entrega/;

export const CONSUMPTION_WORDS =
  /consum|\bburn|\buse[ds]?\b|usage|^(stock |bags )?out$|\bconso|brul|utilis|sortie|verbra|(ver|ge)heiz|abgang|ausgang|entnahme|bruciat|\busat|utiliz|scaric|uscit|quemad|\busad|\buso\b|\bgast(o|ad[oa]s?)\b|salida/;

/** Corrections come first, because "opening stock bought earlier" is no purchase. */
const KIND_WORDS: [EntryKind, RegExp][] = [
  [
    'adjustment',
    /correc|adjust|ajust|korrektur|rettific|correzion|opening|in[iz]+[tc]?ial|anfangsbestand/,
  ],
  [
    'transfer',
    /\bmoved?\b|transfer|deplac|umlager|umgelagert|spostam|trasfer|traslad/,
  ],
  ['purchase', PURCHASE_WORDS],
  ['consumption', CONSUMPTION_WORDS],
];

const SUMMARY_WORDS =
  /^(sub ?|sous |grand )?tota(l|ux)|total$|^(sum|somme|somma|suma|average|moyenne|media|promedio)\b|summe|gesamt|durchschnitt/;

export function parseKind(cell: string): EntryKind | null {
  const text = foldText(cell);
  return KIND_WORDS.find(([, words]) => words.test(text))?.[0] ?? null;
}

export function isSummaryLabel(cell: string): boolean {
  return SUMMARY_WORDS.test(foldText(cell));
}
