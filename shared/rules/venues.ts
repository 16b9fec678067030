import { anyOf } from "./phrases";

/** Part of a pattern: a word that names a kind of public place, or a well-known chain. */
export const VENUE = anyOf(
  "school|college|campus|uni|university|tafe|library|lib|quad|canteen|cafeteria|reception|office",
  "mall|plaza|arcade|cent(?:re|er)|shops?|shopping|store|markets?|supermarket|food court",
  "cafe|coffee|espresso|restaurant|bakery|gelato|sushi|pizza|burgers?|tea|chemist|pharmacy|bank",
  "station|interchange|terminal|bus stop|tram stop|wharf|police|hospital|church|town hall",
  "gym|fitness|pool|oval|stadium|club|cinemas?|theatre|museum|gallery|newsagency|bookshop",
  "westfield|stockland|coles|woolworths|woolies|aldi|iga|kmart|target|big w|myer|david jones",
  "officeworks|bunnings|7[ -]?eleven|hoyts|mcdonalds|maccas|kfc|hungry jacks|subway|starbucks",
  "gloria jeans|boost|chatime|gong cha|guzman|gyg|grilld|nandos|yo-?chi",
  "priceline|mecca|sephora|zara|uniqlo|cotton on|jb hi-?fi|dominos|oporto|red rooster",
);
