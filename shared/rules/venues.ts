import { anyOf } from "./phrases";

// Words that are also people's names, such as Zara and Church, are left out on purpose.

/** Part of a pattern: a word that names a kind of public place. */
export const KIND_OF_VENUE = anyOf(
  "school|college|campus|uni|university|tafe|library|lib|quad|canteen|cafeteria|reception|office",
  "mall|plaza|arcade|cent(?:re|er)|shops?|shopping|store|markets?|supermarket|food court",
  "cafe|coffee|espresso|restaurant|bakery|gelato|sushi|pizza|burgers?|bubble tea",
  "station|interchange|terminal|bus stop|tram stop|wharf|police|hospital|town hall",
  "gym|fitness|pool|oval|stadium|club|cinemas?|theatre|museum|gallery",
  "chemist|pharmacy|bank|newsagency|bookshop",
);

/** Part of a pattern: a well-known chain. */
export const CHAIN = anyOf(
  "westfield|stockland|coles|woolworths|woolies|aldi|iga|kmart|target|big w|myer|australia post",
  "officeworks|bunnings|7[ -]?eleven|hoyts|mcdonalds|maccas|kfc|hungry jacks|subway|starbucks",
  "gloria jeans|boost|chatime|gong cha|guzman|gyg|grilld|nandos|yo-?chi",
  "priceline|sephora|uniqlo|cotton on|jb hi-?fi|dominos|oporto|red rooster",
);

export const VENUE = anyOf(KIND_OF_VENUE, CHAIN);
