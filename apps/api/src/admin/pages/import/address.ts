export const importAddress = (id: string): string => `/admin/import/${id}`;
