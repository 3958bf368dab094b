const MAX_LINK_LENGTH = 2_048;
const ORIGIN_PATTERN = /^(crewgrid|exps?|https?):\/\/[\w.:-]*/;
const PATH_PATTERN = /^(\/[\w-]+)*\/?([?#].*)?$/;

/** True if `link` is a path, or a URL with one, whose segments could be route names or ids. */
export function isValidLink(link: string): boolean {
  return link.length <= MAX_LINK_LENGTH && PATH_PATTERN.test(link.replace(ORIGIN_PATTERN, ""));
}
