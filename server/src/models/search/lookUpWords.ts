import { sql, type RawBuilder } from "kysely";

const MAX_WORDS = 12;
const INDEXED_LETTERS = 40;
export const MAX_COMPLETIONS = 20;

/** A listed word that starts within a typo of the typed one. */
export interface Neighbour {
  word: string;
  stem: string;
  uses: number;
  /** Edits from the typed word to all of this one, and to its first letters. */
  edits: number;
  editsToStart: number;
}

export interface TypedWord {
  word: string;
  stem: string;
  /** Such as "a" and "for". */
  isStopWord: boolean;
  /** About how many listings have it. */
  uses: number;
  /** The stems of listed words that start with it, up to MAX_COMPLETIONS. */
  completions: string[];
  neighbours: Neighbour[];
}

// These three are of a `typed` word, in the query below.
const USES = sql`coalesce((select uses from search_words where stem = typed.stem limit 1), 0)`;

/** A range, which the index can answer. It ends at the last character in Unicode. */
const COMPLETIONS = sql`array(
  select stem from search_words where word between typed.word and typed.word || U&'\\+10FFFF'
  limit ${MAX_COMPLETIONS}
)`;

const NEIGHBOURS = sql`array(
  select json_build_object(
    'word', word, 'stem', stem, 'uses', uses,
    'edits', least(levenshtein(typed.word, word), levenshtein(typed.stem, word)),
    'editsToStart', least(
      levenshtein(typed.word, left(word, length(typed.word))),
      levenshtein(typed.word, left(word, length(typed.word) + 1))
    )
  )
  from search_words where typo_keys && typed.typo_keys
)`;

/** One column that says what the listings' vocabulary knows of each word in the text. */
export function lookUpWords(text: string): RawBuilder<TypedWord[]> {
  return sql<TypedWord[]>`(
    with typed as (
      select word, stem_of(word) as stem, typo_keys(word) || typo_keys(stem_of(word)) as typo_keys
      from unnest(words_in(${text})) as whole, left(whole, ${INDEXED_LETTERS}) as word
      limit ${MAX_WORDS}
    ), looked_up as (
      select word, stem, ts_lexize('english_stem', word) = '{}' as is_stop_word,
        ${USES} as uses, ${COMPLETIONS} as completions, ${NEIGHBOURS} as neighbours
      from typed
    )
    select coalesce(json_agg(looked_up), '[]') from looked_up
  )`;
}
