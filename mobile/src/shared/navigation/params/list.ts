/** The params of a searchable list. */
export type ListParams<Filters = unknown> = (Filters & { search?: string }) | undefined;
