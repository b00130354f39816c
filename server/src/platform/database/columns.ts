import type { EntitySchemaColumnOptions } from 'typeorm';

/** A UUID column that references the primary key of the entity named `target`. */
export function defineForeignKey(
  target: string,
  onDelete: 'CASCADE' | 'SET NULL',
): EntitySchemaColumnOptions {
  return { type: 'uuid', nullable: onDelete === 'SET NULL', foreignKey: { target, onDelete } };
}
