import { accountAnswers } from "./accounts";

/** What the server says until a test says otherwise: pairs of an endpoint and its answer. */
export const usualAnswers = () => [...accountAnswers()];
