export default {
  dialect: 'postgresql',
  schema: './server/src/data/schema',
  out: './server/migrations',
  casing: 'snake_case',
};
