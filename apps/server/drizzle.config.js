// Tells drizzle-kit where the tables are declared and where migrations go.
export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/db/schema/*.ts',
  out: './src/db/migrations',
};
