import { plainWords } from "@outlend/shared/rules/spelling";
import type { ReactNode } from "react";
import { Text } from "@/components/bases/Text";

/** Goes inside a Text, and sets the words that a search matched in bold. */
export function MatchedWords({ text, words }: { text: string; words: string[] }): ReactNode {
  return text.split(/([\s-]+)/).map((piece, index) =>
    plainWords(piece).some((word) => words.includes(word)) ? (
      <Text key={index} variant="inline" className="font-bold text-ink">
        {piece}
      </Text>
    ) : (
      piece
    ),
  );
}
