import { DefaultNamingStrategy, type Table } from 'typeorm';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Follows PostgreSQL's own conventions, in place of camelCase columns and hashed constraint names. */
export class PostgresNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return toSnakeCase(propertyName);
  }

  override primaryKeyName(table: Table | string): string {
    return this.buildName(table, [], 'pkey');
  }

  override uniqueConstraintName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'key');
  }

  override foreignKeyName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'fkey');
  }

  override indexName(table: Table | string, columnNames: string[], where?: string): string {
    return this.buildName(table, columnNames, where ? 'partial_idx' : 'idx');
  }

  private buildName(table: Table | string, columnNames: string[], suffix: string): string {
    return [this.getTableName(table), ...columnNames.map(toSnakeCase), suffix].join('_');
  }
}
