/** Records were checked on their way in. Checking each again on its way out would cost more than reading it. */
export const UNCHECKED_REPLY = { serializerCompiler: () => JSON.stringify } as const;

/** The options of a route by which an owner or a carer reads or writes records. */
export const OWNER_RECORDS = { ...UNCHECKED_REPLY, config: { access: "owner" } } as const;
