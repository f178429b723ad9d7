import {QUANTITY_ROLES} from './columns';
import {BAG_WORDS, CONSUMPTION_WORDS, PURCHASE_WORDS} from './keywords';
import {foldText} from './foldText';
import type {ColumnRole} from './types';

const DERIVED =
  /remain|\bleft\b|balance|running|cumul|kumul|so far|to date|\brest(e|es|o|ants?|antes?)?\b|solde|bestand|vorrat|ubrig|verbleib|riman|rimast|residu|giacenza|scorta|saldo|quedan|existencia|average|\bavg\b|moyen|schnitt|\b(pro)?medi[ao]\b|temperat/;
const DATE =
  /\b(date|data|fecha|day|jour|tag|giorno|dia|when|month|mois|monat|mese|mes|timestamp|datetime)\b|datum/;
const DAY = /\b(day|jour|tag|giorno|dia)\b/;
const UNRELATED =
  /invoice|factur|fattur|rechnung|\b(order|commande|id|days|jours|tage|giorni|dias|vat|tva|mwst|iva)\b/;
const TIME = /^(time|heure|uhrzeit|zeit|ora|orario|hora)$/;
const UNIT = /^(units?|unites?|einheit|unita|unidad)$/;
const PRICE =
  /price|cost|prix|cout|tarif|preis|kosten|prezzo|precio|[€$£]|\b(euros?|eur|chf|usd|gbp|pu)\b/;
const PAYMENT =
  /paid|spen[dt]|montant|\bpaye|depense|betrag|bezahlt|ausgabe|import[oe]|pagato|spesa|pagado|\bgasto\b/;
const FEE =
  /shipping|delivery (cost|charge|price)|\bfees?\b|frais|(prix|cout)( de)? livraison|versand|lieferkosten|transport|trasporto|spedizione|\b(envio|portes)\b/;
const BEFORE_TAX = /\b(ht|netto|excl|sin iva)\b/;
const TOTAL = /total|gesamt|summe|somme/;
const EACH = /unit|each|einzel|stuck|\b(pu|cad|cadauno)\b/;
/** "t" is a tonne, except in "T.T.C.". */
const BULK =
  /\b(t(?! [tc]\b)|tons?|pales?|palets?)\b|\btonne|tonelada|quintal|pallet|palette|bancal/;
const WEIGHT = /weight|poids|gewicht|\b(peso|kgs?|lbs?|pounds?)\b|\b(k|ch)ilo/;
const BAG_SIZE = /\d ?(kg|lb)/;
const TYPE = /\b(type|tipo|tipologia|art|kind)\b|typ|sackart/;
const BRAND = /brand|product|marque|produit|marke|sorte|produkt|marca|prodotto/;
const PELLET = /pellet|granul/;
const OPERATION =
  /operat|opera[cz]ion|action|event|movement|mouvement|movimi?ento|transaction|categor|kategorie|nature|vorgang|aktion|buchung|bewegung|causale|concepto|change|varia[tzc]ion|anderung/;
const LOCATION =
  /location|storage|\b(place|where|from|lieu|ort|sitio|luogo|posto|lugar)\b|emplacement|endroit|stockage|lager|standort|deposito|magazzino|ubica[cz]ion|posizione|almacen/;
const DESTINATION = /^(to|vers|nach)\b|destin|arriv(ee|o)|ziel/;
const SUPPLIER =
  /supplier|vendor|seller|\b(shop|store|bought from|delivered by|livre par)\b|fournisseur|vendeur|magasin|lieferant|ha(e)?ndler|anbieter|fornitore|venditore|negozio|proveedor|vendedor|tienda/;
const NOTE =
  /\bnot(es?|as?|iz|izen)\b|comm?ent|remar[kq]|\bmemo|descri|observa|osserva|bemerk|kommentar|anmerk/;
const QUANTITY =
  /quantit|cantidad|anzahl|menge|nombre|number|numero|\b(qty|qte|q ?ta|cant|anz|nbre?|nb|count|stk|stuck|units|unidades|pezzi)\b/;
const DURATION =
  /week|hours|semaine|heures|woche|stunden|settiman|\bore\b|semana|horas/;
const STOCK = /stock/;

/**
 * The first rule whose patterns all match decides. Several roles mean that the
 * name is ambiguous; none means that the column holds nothing to import.
 */
const RULES: [patterns: RegExp[], roles: ColumnRole[]][] = [
  [[DERIVED], []],
  [[FEE], []],
  [[PRICE, BEFORE_TAX], []],
  [[TIME], ['time']],
  [[UNIT], ['bags', 'unit']],
  [[DAY, BAG_WORDS], ['burnedBags']],
  [[DATE], ['date']],
  [[PRICE, BAG_SIZE, BAG_WORDS], ['bagPrice']],
  [[PRICE, BULK], []],
  [[PRICE, WEIGHT], []],
  [[PRICE, TOTAL], ['totalPrice']],
  [[PRICE, BAG_WORDS], ['bagPrice']],
  [[PRICE, EACH], ['bagPrice']],
  [[/\bgasto\b/, BAG_WORDS], ['burnedBags']],
  [[PAYMENT], ['totalPrice']],
  [[PRICE], ['totalPrice', 'bagPrice']],
  [[UNRELATED], []],
  [[SUPPLIER], ['supplier']],
  [[NOTE], ['note']],
  [[DESTINATION], ['toLocation']],
  [[LOCATION], ['location']],
  [[BULK], []],
  [[WEIGHT, TYPE], ['bagTypeWeight']],
  [[TYPE, BAG_WORDS], ['bagType']],
  [[TYPE, PELLET], ['bagType']],
  [[BRAND], ['bagType']],
  [[TYPE], ['kind', 'bagType']],
  [[OPERATION], ['kind', 'bags']],
  [
    [PURCHASE_WORDS, CONSUMPTION_WORDS],
    ['kind', 'bags'],
  ],
  [[PURCHASE_WORDS], ['purchasedBags']],
  [[CONSUMPTION_WORDS], ['burnedBags']],
  [[STOCK], []],
  [[WEIGHT, TOTAL], ['totalWeight']],
  // "Bags (15 kg)" counts bags.
  [[BAG_SIZE, BAG_WORDS], ['bags']],
  [[WEIGHT, BAG_WORDS], ['bagWeight']],
  [[WEIGHT], ['totalWeight', 'bagWeight']],
  [[BAG_WORDS], ['bags']],
  [[DURATION], []],
  [[QUANTITY], ['bags']],
  [[/^amount$/], ['bags', 'totalPrice']],
  [[TOTAL], ['totalPrice']],
  [[PELLET], ['bags', 'bagType']],
];

/** Returns the roles that a column with this name can have, the likeliest first. */
export function listHeaderRoles(name: string): ColumnRole[] {
  const text = foldText(name);
  const rule = RULES.find(([patterns]) =>
    patterns.every(pattern => pattern.test(text)),
  );
  return rule?.[1] ?? [];
}

export function isQuantityName(name: string): boolean {
  const [role] = listHeaderRoles(name);
  return role !== undefined && QUANTITY_ROLES.includes(role);
}
