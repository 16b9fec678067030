/** Deals the choices out in order, starting again after the last. */
export function inTurn<Choice>(choices: Choice[], turn: number): Choice {
  const choice = choices[turn % choices.length];
  if (choice === undefined) throw new Error("There is nothing to choose from.");
  return choice;
}
