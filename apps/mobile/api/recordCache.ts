import type { Query, QueryClient } from "@tanstack/react-query";
import type { ZodType } from "zod";

export type RecordCache<Item> = {
  /** Returns the copy in the most recently fetched query. */
  findRecord: (id: string) => Item | undefined;
  updateRecord: (id: string, update: (record: Item) => Item) => void;
  /** Removes the record from every array, and removes the query for the record itself. */
  removeRecord: (id: string) => void;
};

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function findNode(node: unknown, isMatch: (node: unknown) => boolean): unknown {
  if (isMatch(node)) {
    return node;
  }
  for (const child of isObject(node) ? Object.values(node) : []) {
    const match = findNode(child, isMatch);
    if (match) {
      return match;
    }
  }
  return undefined;
}

/**
 * Applies `transform` to each object and array of a JSON tree, children first. An unchanged subtree
 * keeps its identity, so the components that show it do not render again.
 */
function mapNodes(node: unknown, transform: (node: unknown) => unknown): unknown {
  if (!isObject(node)) {
    return node;
  }
  let result = node;
  for (const [key, child] of Object.entries(node)) {
    const mappedChild = mapNodes(child, transform);
    if (mappedChild !== child) {
      result = Object.assign(Array.isArray(node) ? [] : {}, result, { [key]: mappedChild });
    }
  }
  return transform(result);
}

/** A cached object is a copy of a record if its `idField` matches and it satisfies `schema`. */
export function createRecordCache<Item extends object>(
  queryClient: QueryClient,
  schema: ZodType<Item>,
  idField: string,
): RecordCache<Item> {
  function isCopy(node: unknown, id: string): node is Item {
    return isObject(node) && node[idField] === id && schema.safeParse(node).success;
  }

  function findCopy(data: unknown, id: string): Item | undefined {
    return findNode(data, (node) => isCopy(node, id)) as Item | undefined;
  }

  function listQueries(id: string): Query[] {
    return queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => findCopy(state.data, id) !== undefined });
  }

  function transformQueries(id: string, transform: (node: unknown) => unknown): void {
    for (const query of listQueries(id)) {
      // Unlike `setQueryData`, this leaves the query's age and invalidation unchanged.
      query.setState({ data: mapNodes(query.state.data, transform) });
    }
  }

  return {
    findRecord(id) {
      const [newestQuery] = listQueries(id).sort(
        (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      );
      return findCopy(newestQuery?.state.data, id);
    },

    updateRecord(id, update) {
      // A copy can have more fields than `schema` describes.
      transformQueries(id, (node) => (isCopy(node, id) ? { ...node, ...update(node) } : node));
    },

    removeRecord(id) {
      transformQueries(id, (node) =>
        Array.isArray(node) && node.some((child) => isCopy(child, id))
          ? node.filter((child) => !isCopy(child, id))
          : node,
      );
      queryClient.removeQueries({ predicate: ({ state }) => isCopy(state.data, id) });
    },
  };
}
