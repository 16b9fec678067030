export const ALLOWED = "allowed";

/**
 * What each caller gets. The owner is the student whose things the call is about. Unverified and
 * suspended are the owner in those states, and the stranger is another verified student.
 */
export const ANYONE = {
  visitor: ALLOWED,
  unverified: ALLOWED,
  suspended: ALLOWED,
  stranger: ALLOWED,
  owner: ALLOWED,
  moderator: ALLOWED,
};
export const EVEN_SUSPENDED = {
  ...ANYONE,
  visitor: "unauthenticated",
  moderator: "unauthenticated",
};
export const STUDENTS = { ...EVEN_SUSPENDED, suspended: "suspended" };
export const VERIFIED = { ...STUDENTS, unverified: "unverified" };
export const STAFF = {
  visitor: "unauthenticated",
  unverified: "unauthenticated",
  suspended: "unauthenticated",
  stranger: "unauthenticated",
  owner: "unauthenticated",
  moderator: ALLOWED,
};

/** A stranger isn't even told that the thing exists. */
export const own = (access) => ({ ...access, stranger: "not_found" });

/**
 * One route's row. `call` is a call that works: `{ params, query, headers, body }`, or a function of
 * the scene (`{ server, owner, moderator, anIdToken }`) that sets up what it needs and gives that.
 */
export function row(access, call = {}) {
  return { access, arrange: typeof call === "function" ? call : () => call };
}

/** For a call whose `:id` is the thing that `make` sets up. */
export function about(make, rest = {}) {
  return async (scene) => ({ ...rest, params: { ...rest.params, id: (await make(scene)).id } });
}

export const theOwner = ({ owner }) => owner;

/** For a list, so that it has in it the thing that `make` sets up. */
export function having(make, call = {}) {
  return async (scene) => {
    await make(scene);
    return call;
  };
}
