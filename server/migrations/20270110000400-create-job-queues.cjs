const PgBoss = require('pg-boss');

const CREATE_QUEUES_SQL = `
  SELECT pgboss.create_queue(name, '{"policy": "standard"}')
  FROM unnest(ARRAY['receipt-email', 'invitation-email', 'revocation-email', 'late-reading']) name
`;

module.exports = {
  up: async ({ sequelize }) => {
    await sequelize.query(PgBoss.getConstructionPlans('pgboss'));
    await sequelize.query(CREATE_QUEUES_SQL);
  },
  down: ({ sequelize }) => sequelize.query('DROP SCHEMA pgboss CASCADE'),
};
