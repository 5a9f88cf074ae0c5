/** Ids sort by their bytes, as JavaScript sorts them. Joins need every id column to agree. */
export const ID = 'text collate "C"';

/** A column that names a lifter. Its row goes when the lifter is purged. */
export const LIFTER = `${ID} not null references users on delete cascade`;
