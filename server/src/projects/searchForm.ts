/** Folds case and character width here, since what the database folds depends on its locale. */
export const searchForm = (text: string): string => text.normalize('NFKC').toLowerCase();
