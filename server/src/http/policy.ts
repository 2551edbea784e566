import { ApiError, type ErrorCode } from './errors.ts';

/** A condition of an action, with the error of a request that does not meet it. */
export interface Precondition<State> {
  isMet: (state: State) => boolean;
  code: ErrorCode;
  message: string;
}

/** One table answers `allowedActions` and guards the write routes, so the two cannot disagree. */
export type Policy<Action extends string, State> = Record<Action, Precondition<State>[]>;

export function listAllowedActions<Action extends string, State>(
  policy: Policy<Action, NoInfer<State>>,
  state: State,
): Action[] {
  const actions = Object.keys(policy) as Action[];
  return actions.filter((action) => policy[action].every(({ isMet }) => isMet(state)));
}

/** Throws the error of the first precondition that `state` does not meet. */
export function assertPreconditions<State>(
  preconditions: Precondition<NoInfer<State>>[],
  state: State,
): void {
  const unmet = preconditions.find(({ isMet }) => !isMet(state));
  if (unmet) throw new ApiError(unmet.code, unmet.message);
}
