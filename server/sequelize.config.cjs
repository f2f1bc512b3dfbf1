if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is required');

module.exports = { dialect: 'postgres', use_env_variable: 'DATABASE_URL', logging: false };
