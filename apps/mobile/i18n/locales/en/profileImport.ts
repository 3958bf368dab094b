export const profileImport = {} as const;
