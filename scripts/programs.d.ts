export function postgresFolders(): string[];
