/** A phone reports each row that moves, so its lists keep their own cells. */
export const ListCell = undefined;
